"""Teach SigLIP's image tower to give, from a few patches, what it gives from all 196.

    distil.py SIGLIP_WEIGHTS WORK_DIR OUTPUT

The tower uses seven of its positions as scratch space, and falls apart on a grid that lacks them. They become extra
tokens here, and a small grid takes the middle of the remaining positions. Only those, the biases and the norms are tuned.
"""

import sys
from pathlib import Path

import numpy as np
import torch
from safetensors import safe_open
from safetensors.torch import save_file
from torch import Tensor
from torch.nn import functional as F
from transformers import SiglipVisionConfig, SiglipVisionModel

GRID, PATCH, WIDTH = 14, 16, 768
SCRATCH_POSITIONS = [41, 55, 56, 139, 140, 153, 167]
STUDENT_GRIDS = [6, 8, 7, 6, 10, 8, 7, 9]
STEPS, BATCH = 320, 6
PREFIX = "vision_model."


def load_tower(path: str) -> torch.nn.Module:
    model = SiglipVisionModel(SiglipVisionConfig())
    tower = getattr(model, "vision_model", model)
    with safe_open(path, "pt") as weights:
        tower.load_state_dict({name: weights.get_tensor(PREFIX + name) for name in tower.state_dict()})
    return tower.eval().requires_grad_(False)


def spatial_positions(positions: Tensor) -> Tensor:
    """Fills each scratch position, all of which lie on an edge, from its inner neighbour."""
    grid = positions.view(GRID, GRID, WIDTH)
    filled = grid.clone()
    for position in SCRATCH_POSITIONS:
        row, column = divmod(position, GRID)
        inner = 1 if column == 0 else GRID - 2
        filled[row, column] = grid[row, inner] + grid[7, column] - grid[7, inner]
    return filled


def as_input(views: Tensor, grid: int) -> Tensor:
    pixels = views.permute(0, 3, 1, 2) / 127.5 - 1
    return F.interpolate(pixels, grid * PATCH, mode="bicubic", antialias=True).clamp(-1, 1)


def embed(tower: torch.nn.Module, positions: Tensor, registers: Tensor, views: Tensor, grid: int) -> Tensor:
    middle = slice((GRID - grid) // 2, (GRID - grid) // 2 + grid)
    patches = tower.embeddings.patch_embedding(as_input(views, grid)).permute(0, 2, 3, 1) + positions[middle, middle]
    tokens = torch.cat([patches.flatten(1, 2), registers.expand(len(views), -1, -1)], dim=1)
    return F.normalize(tower.head(tower.post_layernorm(tower.encoder(tokens).last_hidden_state)), dim=-1)


def teacher_embeddings(tower: torch.nn.Module, views: Tensor, cache: Path) -> Tensor:
    if not cache.exists():
        embeddings = [tower(as_input(batch, GRID)).pooler_output for batch in views.split(4)]
        torch.save(F.normalize(torch.cat(embeddings), dim=-1), cache)
    return torch.load(cache)


def main(weights: str, work: str, output: str) -> None:
    torch.manual_seed(0)
    tower = load_tower(weights)
    views = torch.from_numpy(np.fromfile(Path(work) / "views.rgb", np.uint8)).view(-1, GRID * PATCH, GRID * PATCH, 3)
    targets = teacher_embeddings(tower, views, Path(work) / "teacher.pt")
    centre = targets.mean(0)

    original = tower.embeddings.position_embedding.weight
    positions = spatial_positions(original).requires_grad_()
    registers = (original[SCRATCH_POSITIONS] + tower.embeddings.patch_embedding.bias)[None].requires_grad_()
    tuned = {name: value.requires_grad_() for name, value in tower.named_parameters() if name.startswith("encoder") and value.ndim == 1}
    rates = [(list(tuned.values()), 8e-4), ([positions], 8e-4), ([registers], 1e-2)]
    optimiser = torch.optim.Adam([{"params": values, "lr": rate} for values, rate in rates], betas=(0.9, 0.98))
    schedule = torch.optim.lr_scheduler.LambdaLR(optimiser, lambda step: min((step + 1) / 10, 1 - step / STEPS))
    order = torch.cat([torch.randperm(len(views)) for _ in range(STEPS * BATCH // len(views) + 1)])

    for step, batch in enumerate(order[: STEPS * BATCH].split(BATCH)):
        grid = STUDENT_GRIDS[step % len(STUDENT_GRIDS)]
        student = embed(tower, positions, registers, views[batch], grid)
        # Centred, since what all pictures share would otherwise hide the errors that matter to a search.
        agreement = F.cosine_similarity(student - centre, targets[batch] - centre).mean()
        optimiser.zero_grad()
        (1 - agreement).backward()
        torch.nn.utils.clip_grad_norm_([*tuned.values(), positions, registers], 1.0)
        optimiser.step()
        schedule.step()
        print(f"step {step}, grid {grid}: centred cosine {agreement.item():.3f}", flush=True)

    tensors = {PREFIX + name: value for name, value in tuned.items()} | {"positions": positions, "registers": registers}
    save_file({name: value.detach().contiguous() for name, value in tensors.items()}, output)


if __name__ == "__main__":
    main(*sys.argv[1:])
