"""Seamless loops. Each render function takes a random generator and returns unlevelled audio."""
