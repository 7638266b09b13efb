"""Last-write-wins sync of firearms, documents and attachment records."""
