"""Offline training of the networks that Hahlo's server runs."""
