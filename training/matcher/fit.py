"""Fit the linear layers that read SigLIP's vectors, from what export-features.ts wrote.

    fit.py WORK_DIR OUTPUT
"""

import json
import sys
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
import torch
from safetensors.torch import save_file
from torch import Tensor
from torch.nn import functional as F

WIDTH, REGISTERS, EMBEDDING_SIZE = 768, 7, 256
LOGIT_SCALE = 117.0
"""SigLIP's own."""
TYPE_DECAY, CATEGORY_DECAY = 2e-4, 1e-4
WHITENING = 0.35
COLOR_UNITS_PER_LOGIT = 1.5

Layer = tuple[Tensor, Tensor]
"""Weight and bias."""


@dataclass
class Features:
    samples: list[dict[str, Any]]
    pooled: Tensor
    tokens: list[Tensor]
    prompts: dict[str, Tensor]
    phrases: Tensor
    category_of_type: Tensor

    def pooled_of(self, name: str) -> Tensor:
        return self.pooled[[sample["set"] == name for sample in self.samples]]


def read_features(work: Path) -> Features:
    samples = json.loads((work / "samples.json").read_text())
    text = json.loads((work / "prompts.json").read_text())
    pooled, tokens = (torch.from_numpy(np.fromfile(work / name, np.float32)).view(-1, WIDTH) for name in ("pooled.f32", "tokens.f32"))
    rows = {name: [torch.tensor(row) for row in group] for name, group in text["vectors"].items()}
    return Features(
        samples=samples,
        pooled=pooled,
        tokens=list(tokens.split([sample["grid"] ** 2 + REGISTERS for sample in samples])),
        prompts={name: F.normalize(torch.stack([row.mean(0) for row in group]), dim=-1) for name, group in rows.items()},
        phrases=torch.cat([*rows["types"], *rows["patterns"], *rows["colors"]]),
        category_of_type=torch.tensor(text["categoryOfType"]),
    )


def minimise(loss: Callable[[], Tensor], parameters: list[Tensor], steps: int) -> None:
    optimiser = torch.optim.LBFGS([value.requires_grad_() for value in parameters], max_iter=steps, line_search_fn="strong_wolfe")

    def evaluate() -> Tensor:
        optimiser.zero_grad()
        value = loss()
        value.backward()
        return value

    optimiser.step(evaluate)


def zero_shot(prompts: Tensor, scale: float = LOGIT_SCALE) -> Layer:
    return scale * prompts, torch.zeros(len(prompts))


def corrected(layer: Layer, pooled: Tensor, right: Tensor, rivals: Tensor, groups: Tensor, decay: float) -> Layer:
    """Teaches a layer to prefer each sample's `right` outputs, if it has any, among its `rivals`. The outputs of a group move together."""
    weight, bias = layer
    labelled, centre = right.any(1), pooled.mean(0)
    pooled, right, rivals = pooled[labelled], right[labelled], rivals[labelled]
    correction, offset = torch.zeros(len(groups.unique()), WIDTH), torch.zeros(len(groups.unique()))

    def loss() -> Tensor:
        scores = pooled @ weight.T + bias + ((pooled - centre) @ correction.T + offset)[:, groups]
        missed = scores.masked_fill(~rivals, -1e4).logsumexp(1) - scores.masked_fill(~right, -1e4).logsumexp(1)
        return missed.mean() + decay * (correction.square().sum() + 10 * offset.square().sum())

    minimise(loss, [correction, offset], 100)
    return (weight + correction[groups]).detach(), (bias + (offset - correction @ centre)[groups]).detach()


def fit_types(features: Features) -> Layer:
    """Corrects the prompts among a category's labelled types, then between whole categories. Other types keep what SigLIP knows of them."""
    types = torch.arange(len(features.category_of_type))
    named = torch.stack([torch.isin(types, torch.tensor(sample["types"])) for sample in features.samples])
    in_category = torch.tensor([[sample["category"]] for sample in features.samples]) == features.category_of_type
    layer = zero_shot(features.prompts["types"], 0.7 * LOGIT_SCALE)
    layer = corrected(layer, features.pooled, named, in_category & named.any(0), types, TYPE_DECAY)
    return corrected(layer, features.pooled, in_category, torch.ones_like(in_category), features.category_of_type, CATEGORY_DECAY)


def fit_patch_categories(features: Features) -> Layer:
    """One output for each category and a last one for anything else."""
    tokens, targets = [], []
    for index, sample in enumerate(features.samples):
        if sample["set"] == "studio" or (sample["set"] == "street" and index % 4 == 0):
            shares = torch.tensor(sample["shares"], dtype=torch.float32).T
            tokens.append(features.tokens[index][:-REGISTERS])
            targets.append(torch.cat([shares, (1 - shares.sum(1, keepdim=True)).clamp(min=0)], dim=1))
    inputs, target = torch.cat(tokens), torch.cat(targets)
    centre, spread = inputs.mean(0), inputs.std(0)
    inputs = (inputs - centre) / spread
    weight, bias = torch.zeros(target.shape[1], WIDTH), torch.zeros(target.shape[1])
    minimise(lambda: F.cross_entropy(inputs @ weight.T + bias, target) + 3e-3 * weight.square().sum(), [weight, bias], 60)
    return weight / spread, bias - (weight / spread) @ centre


def fit_projections(features: Features) -> tuple[Layer, Layer]:
    """The main axes along which garments and their descriptions differ, less those of how they were pictured."""
    street, flat = features.pooled_of("street").mean(0), features.pooled_of("flatlay").mean(0)
    image_centre, text_centre = (street + flat) / 2, features.phrases.mean(0)
    settings = features.prompts["settings"]
    nuisances = torch.linalg.qr(torch.stack([image_centre, street - flat, *(settings[1:] - settings[0])], dim=1)).Q
    images, phrases = features.pooled - image_centre, features.phrases - text_centre
    spread = images.T @ images / len(images) + 0.3 * phrases.T @ phrases / len(phrases)
    keep = torch.eye(WIDTH) - nuisances @ nuisances.T
    axes = torch.linalg.eigh(keep @ spread @ keep).eigenvectors.T.flip(0)[:EMBEDDING_SIZE]
    # The first axes mostly tell one category from another, and would drown the details.
    axes = axes / (images @ axes.T).std(0)[:, None] ** WHITENING
    return (axes, -axes @ image_centre), (axes, -axes @ text_centre)


def main(work: str, output: str) -> None:
    features = read_features(Path(work))
    prompts = features.prompts
    layers = {name: zero_shot(prompts[name]) for name in ("patterns", "seasons", "clothing", "notClothing")}
    layers["colors"] = zero_shot(prompts["colors"], COLOR_UNITS_PER_LOGIT * LOGIT_SCALE)
    layers["types"] = fit_types(features)
    layers["patchCategories"] = fit_patch_categories(features)
    layers["imageProjection"], layers["textProjection"] = fit_projections(features)
    tensors = {f"{name}.{part}": value for name, layer in layers.items() for part, value in zip(("weight", "bias"), layer)}
    save_file({name: value.detach().contiguous().clone() for name, value in tensors.items()}, output)


if __name__ == "__main__":
    main(*sys.argv[1:])
