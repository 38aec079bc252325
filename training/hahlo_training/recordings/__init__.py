"""Simulated phone recordings, and scoring of the analysis against them."""
