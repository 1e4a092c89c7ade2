"""Lullabies: notation, arrangement, instruments and the composer."""
