"""Audio synthesis and measurement, independent of the web application."""
