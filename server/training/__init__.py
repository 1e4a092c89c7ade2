"""Training of the cry detector that runs in the app. See docs/cry-detection.md."""
