"""Command-line entry points: python -m hahlo_training.commands.NAME --help."""
