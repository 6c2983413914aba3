import zoneinfo

# An empty search path makes zoneinfo read the pinned tzdata package. System copies can be stale.
zoneinfo.reset_tzpath(to=[])
