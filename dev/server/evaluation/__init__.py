"""Measures and refits clustering on files of articles."""
