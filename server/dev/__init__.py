"""Development tools. The wheel does not include this package."""
