"""What each head is trained to get right."""

import torch
from torch import Tensor
from torch.nn import functional

from .heads import Locator, Parser
from .samples import DETAIL, Batch
from .subjects import NO_LABEL, PARTS

Losses = dict[str, Tensor]


def overlap(a: Tensor, b: Tensor) -> Tensor:
    def area(corner: Tensor, opposite: Tensor) -> Tensor:
        return (opposite - corner).clamp(min=0).prod(-1)

    shared = area(torch.maximum(a[..., :2], b[..., :2]), torch.minimum(a[..., 2:], b[..., 2:]))
    return shared / (area(a[..., :2], a[..., 2:]) + area(b[..., :2], b[..., 2:]) - shared + 1e-6)


def locator_losses(head: Locator, batch: Batch) -> Losses:
    out = head(batch["tokens"], batch["cover"])
    truth, own = batch["boxes"], batch["own"]
    size = (truth[..., 2:] - truth[..., :2]).clamp(min=0.05)
    # Small subjects cover few patches, and would otherwise count for little.
    weight = own * (own > 0.2) / size.prod(-1).sqrt()
    weight = weight / (weight.sum() + 1e-6)
    fit = overlap(out[..., 3:], truth)
    error = ((out[..., 3:] - truth).abs() / size.repeat(1, 1, 1, 2)).mean(-1)
    entropy = functional.binary_cross_entropy_with_logits
    return {
        "cover": 3 * entropy(out[..., 0], batch["cover"]),
        "worn": entropy(out[..., 1], batch["worn"][:, None, None].expand_as(own), weight, reduction="sum"),
        "quality": entropy(out[..., 2], fit.detach(), weight, reduction="sum"),
        "overlap": 2 * ((1 - fit) * weight).sum(),
        "edges": 2 * (error * weight).sum(),
    }


def parser_losses(head: Parser, batch: Batch) -> Losses:
    parts, presence, coarse, labels = head(batch["tokens"], batch["colours"])
    count, rows, columns, _ = parts.shape
    # Each output cell covers four labelled pixels, which teaches it where within the cell an edge lies.
    truth = batch["parts"].long().view(count, rows, 2, columns, 2).transpose(2, 3).reshape(count, -1, 4)
    log_shares = parts.reshape(count, rows * columns, -1).log_softmax(-1)
    hits, flat = log_shares.gather(2, truth).flatten(1), truth.flatten(1)

    def per_part(values: Tensor) -> Tensor:
        return torch.zeros(count, len(PARTS)).scatter_add(1, flat, values / 4)

    area = per_part(torch.ones_like(hits))
    present = (area >= 2).float()
    dice = 1 - (2 * per_part(hits.exp()) + 1) / (log_shares.exp().sum(1) + area + 1)
    centres = batch["parts"][:, DETAIL // 2::DETAIL, DETAIL // 2::DETAIL].long()
    return {
        "pixels": -2 * hits.mean(),
        "dice": 2 * (dice * present).sum() / present.sum(),
        "presence": 2 * functional.binary_cross_entropy_with_logits(presence, present),
        "coarse": 0.3 * functional.cross_entropy(coarse.flatten(0, 2), centres.flatten()),
        "labels": 0.5 * functional.cross_entropy(labels.flatten(0, 2), batch["labels"].long().flatten(), ignore_index=NO_LABEL),
    }
