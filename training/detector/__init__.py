"""Trains the two heads that find garments on top of a frozen DINOv2."""
