import vanward.auth.router
import vanward.billing.router
import vanward.booking.pages
import vanward.booking.router
import vanward.businesses.router
import vanward.catalog.router
import vanward.clients.importing.router
import vanward.clients.router
import vanward.exports.router
import vanward.geo.geocoding.router
import vanward.geo.tiles.router
import vanward.jobs.router
import vanward.messaging.router
import vanward.payments.pages
import vanward.payments.router
import vanward.planning.router
import vanward.routing.router
import vanward.sync.router
import vanward.web.health
import vanward.web.logo_thumbnails

ROUTERS = [
    vanward.auth.router.code_router,
    vanward.auth.router.deletion_router,
    vanward.auth.router.router,
    vanward.billing.router.router,
    vanward.booking.pages.router,
    vanward.booking.router.router,
    vanward.businesses.router.router,
    vanward.catalog.router.router,
    vanward.clients.importing.router.progress_router,
    vanward.clients.importing.router.router,
    vanward.clients.router.router,
    vanward.messaging.router.router,
    vanward.geo.tiles.router.router,
    vanward.jobs.router.router,
    vanward.geo.geocoding.router.router,
    vanward.exports.router.download_router,
    vanward.exports.router.router,
    vanward.payments.pages.provider_router,
    vanward.payments.pages.router,
    vanward.payments.router.creation_router,
    vanward.payments.router.provider_router,
    vanward.payments.router.router,
    vanward.routing.router.router,
    vanward.planning.router.router,
    vanward.sync.router.router,
    vanward.web.health.router,
    vanward.web.logo_thumbnails.router,
]
