class RegionImportError(Exception):
    """The import was refused. The message tells the operator why."""
