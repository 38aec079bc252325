"""Training samples cut from rendered and photographed panoramas."""
