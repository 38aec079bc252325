"""Procedural forest scenes, rasterized straight into annotated panoramas."""
