"""The detector, the measurer and the classifier, with their losses."""
