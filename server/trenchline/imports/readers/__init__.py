"""One reader per file format. `dispatch.read_source` picks the reader."""
