"""Runs the backbone once over random scenes and keeps the results, so that the heads train quickly on a CPU."""

import random
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path

import cv2
import numpy as np
import torch

from .backbone import Grid, features, grid_for, resize
from .edits import bounds_of, rephotograph, scaled
from .scenes import Scenes
from .subjects import Picture

LOCATOR_PATCHES = (256, 256, 96)
PARSER_PATCHES = (480, 480, 480, 320)
DETAIL = 8
"""Pixels per patch side in the parser's colour input and labels."""

Batch = dict[str, torch.Tensor]


def seed(number: int) -> None:
    random.seed(number)
    np.random.seed(number)


def store(folder: Path, index: int, rgb: np.ndarray, grid: Grid, **targets: np.ndarray) -> None:
    tokens = features(rgb, grid)
    scale = np.abs(tokens).max(axis=0, keepdims=True) / 127
    folder.mkdir(parents=True, exist_ok=True)
    np.savez(folder / f"{grid[0]}x{grid[1]}-{index}.npz", tokens=np.rint(tokens / scale).astype(np.int8), scale=scale, **targets)


def parser_sample(scenes: Scenes, folder: Path, index: int) -> None:
    seed(index)
    turn, slot = divmod(index, 7)
    if slot < 6:
        picture = scenes.close_up(scenes.people[(6 * turn + slot) % len(scenes.people)], worn=True)
    else:
        picture = scenes.close_up(random.choice(scenes.people) if turn % 6 == 0 else scenes.garments[turn % len(scenes.garments)], worn=False)
    rgb = rephotograph(picture.rgb)
    columns, rows = grid_for(rgb.shape[1], rgb.shape[0], random.choice(PARSER_PATCHES))
    detail = scaled(Picture(rgb, picture.marks), columns * DETAIL, rows * DETAIL)
    labels = detail.marks[DETAIL // 2::DETAIL, DETAIL // 2::DETAIL, 1]
    store(folder, index, rgb, (columns, rows), colours=detail.rgb, parts=detail.marks[..., 0], labels=labels)


def locator_sample(scenes: Scenes, folder: Path, index: int) -> None:
    seed(1_000_000 + index)
    picture, worn = scenes.whole_photo()
    height, width = picture.rgb.shape[:2]
    columns, rows = grid_for(width, height, random.choice(LOCATOR_PATCHES))
    owners = picture.marks[..., 2]
    masks = [owners == owner for owner in range(1, int(owners.max()) + 1)] or [owners > 0]
    shares = np.stack([cv2.resize(mask.astype(np.float32), (columns, rows), interpolation=cv2.INTER_AREA) for mask in masks])
    boxes = np.array([bounds_of(mask) for mask in masks], np.float32) / np.float32([width, height, width, height])
    store(folder, index, rephotograph(resize(picture.rgb, columns * 20, rows * 20)), (columns, rows),
          cover=shares.sum(axis=0), own=shares.max(axis=0), boxes=boxes[shares.argmax(axis=0)], worn=np.float32(worn))


def batches(folder: Path, size: int) -> Iterator[Batch]:
    """Endless shuffled batches, each of one grid shape."""
    while True:
        files = sorted(folder.glob("*.npz"))
        random.shuffle(files)
        waiting: dict[str, list[Path]] = defaultdict(list)
        for file in files:
            shape = file.name.split("-")[0]
            waiting[shape].append(file)
            if len(waiting[shape]) == size:
                samples = [dict(np.load(member)) for member in waiting.pop(shape)]
                batch = {key: torch.from_numpy(np.stack([sample[key] for sample in samples])) for key in samples[0]}
                yield batch | {"tokens": batch["tokens"].float().mul_(batch["scale"])}
