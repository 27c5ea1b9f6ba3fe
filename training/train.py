"""Rebuilds the weights in server/assets from a data folder. The detector's samples are kept in the work folder and reused."""

import argparse
import os
import subprocess
import sys
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from multiprocessing import get_context
from pathlib import Path

import cv2
import torch

from detector.fit import export, fit
from detector.heads import Locator, Parser
from detector.losses import locator_losses, parser_losses
from detector.samples import locator_sample, parser_sample
from detector.scenes import Scenes
from detector.subjects import guess_mask, lone_garments, people

HERE = Path(__file__).parent
LOCATOR_SAMPLES, LOCATOR_STEPS = 3900, 4800
PARSER_SAMPLES, PARSER_STEPS = 4500, 4500  # More steps only memorise the 643 people.


def use_one_core() -> None:
    torch.set_num_threads(1)
    cv2.setNumThreads(1)


def fill(pool: ProcessPoolExecutor, make: Callable[[Scenes, Path, int], None], scenes: Scenes, folder: Path, count: int) -> None:
    made = {int(file.stem.split("-")[1]) for file in folder.glob("*.npz")}
    print(f"Making {count - len(made)} {folder.name} samples", flush=True)
    list(pool.map(partial(make, scenes, folder), sorted(set(range(count)) - made), chunksize=20))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="holds detect/ccp/train and detect/flatlay/train")
    parser.add_argument("--work", type=Path, default=HERE.parent / ".cache/training", help="needs about 6 GB")
    parser.add_argument("--out", type=Path, default=HERE.parent / "server/assets", help="where the detector's heads go")
    parser.add_argument("--effort", type=float, default=1, help="scales the detector's samples and steps")
    parser.add_argument("--detector-only", action="store_true")
    arguments = parser.parse_args()
    work, out = arguments.work, arguments.out

    def scaled(count: int) -> int:
        return max(40, round(count * arguments.effort))

    scenes = Scenes(people(arguments.data), lone_garments(arguments.data, work))
    with ProcessPoolExecutor(os.cpu_count(), get_context("spawn"), use_one_core) as pool:
        list(pool.map(guess_mask, [garment for garment in scenes.garments if not garment.mask.exists()]))
        fill(pool, locator_sample, scenes, work / "locator", scaled(LOCATOR_SAMPLES))
        fill(pool, parser_sample, scenes, work / "parser", scaled(PARSER_SAMPLES))

    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    out.mkdir(parents=True, exist_ok=True)
    export(fit(Locator(), locator_losses, work / "locator", scaled(LOCATOR_STEPS)), out / "locator.onnx")
    export(fit(Parser(), parser_losses, work / "parser", scaled(PARSER_STEPS)), out / "parser.onnx")
    if not arguments.detector_only:
        subprocess.run(["npx", "tsx", HERE / "matcher/main.ts", arguments.data, work / "matcher", "--python", sys.executable], check=True)


if __name__ == "__main__":
    main()
