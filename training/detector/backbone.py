"""Frozen DINOv2 features, laid out as server/src/vision/detect/backbone.ts produces them."""

from functools import cache

import cv2
import numpy as np
import torch
from torch.nn import functional
from transformers import Dinov2Model

MODEL, REVISION = "facebook/dinov2-small", "ed25f3a31f01632728cabb09d1542f84ab7b0056"
PATCH = 14
TAPPED_LAYERS = (5, 8, 10, 12)
FEATURES = 384 * len(TAPPED_LAYERS)
MEAN, DEVIATION = torch.tensor([0.485, 0.456, 0.406]), torch.tensor([0.229, 0.224, 0.225])

Grid = tuple[int, int]
"""Columns and rows of patches."""


def grid_for(width: float, height: float, patches: int) -> Grid:
    """Aspect ratios come in steps, so that training samples share shapes and can be batched."""
    aspect = 2 ** (np.clip(round(2.5 * np.log2(width / height)), -3, 3) / 2.5)
    columns = round((patches * aspect) ** 0.5)
    return columns, round(patches / columns)


def resize(rgb: np.ndarray, width: int, height: int) -> np.ndarray:
    return cv2.resize(rgb, (width, height), interpolation=cv2.INTER_AREA if height < rgb.shape[0] else cv2.INTER_CUBIC)


@cache
def model() -> Dinov2Model:
    return Dinov2Model.from_pretrained(MODEL, revision=REVISION).eval()


@torch.inference_mode()
def features(rgb: np.ndarray, grid: Grid) -> np.ndarray:
    """One row for the class token, then one per patch; each tapped layer is normalised on its own."""
    pixels = torch.from_numpy(resize(rgb, grid[0] * PATCH, grid[1] * PATCH)) / 255
    tokens = model().embeddings(((pixels - MEAN) / DEVIATION).permute(2, 0, 1)[None])
    taps = []
    for depth, layer in enumerate(model().encoder.layer, start=1):
        tokens = layer(tokens)
        if depth in TAPPED_LAYERS:
            taps.append(functional.layer_norm(tokens[0], (384,), eps=1e-6))
    return torch.cat(taps, dim=1).numpy()
