"""One module per section of the console, each with its blueprint and forms."""
