"""The detector and the measurer, with their losses."""
