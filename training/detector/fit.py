"""Trains one head on its cached samples and writes it as ONNX."""

from collections import Counter
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from .backbone import FEATURES
from .heads import Locator, Parser
from .losses import Losses
from .muon import Muon
from .samples import DETAIL, Batch, batches, seed
from .subjects import HEMMED_LABELS, LEGGED_LABELS

Head = TypeVar("Head", Locator, Parser)
BATCH, REPORT_EVERY = 4, 200


def fit(head: Head, losses_of: Callable[[Head, Batch], Losses], samples: Path, steps: int, rate: float = 1.5e-3) -> Head:
    seed(0)
    feed = batches(samples, BATCH)
    tokens = torch.cat([next(feed)["tokens"][:, 1::5].flatten(0, 1) for _ in range(40)])
    head.trunk.mean, head.trunk.deviation = tokens.mean(0), tokens.std(0)
    hidden = {name for name, value in head.named_parameters() if value.ndim == 2 and min(value.shape) >= 48 and name.startswith("trunk")}
    optimisers = [
        Muon([value for name, value in head.named_parameters() if name in hidden], rate),
        torch.optim.AdamW([value for name, value in head.named_parameters() if name not in hidden], 2 * rate, weight_decay=0.01, fused=True),
    ]
    schedules = [torch.optim.lr_scheduler.LambdaLR(each, lambda step: min((step + 1) / 60, 1.02 - step / steps)) for each in optimisers]
    average = AveragedModel(head.train(), multi_avg_fn=get_ema_multi_avg_fn(1 - 20 / steps))
    totals: Counter[str] = Counter()
    for step in range(1, steps + 1):
        losses = losses_of(head, next(feed))
        head.zero_grad()
        torch.stack(list(losses.values())).sum().backward()
        nn.utils.clip_grad_norm_(head.parameters(), 2)
        for each in (*optimisers, *schedules):
            each.step()
        average.update_parameters(head)
        totals.update({name: loss.item() for name, loss in losses.items()})
        if step % REPORT_EVERY == 0:
            print(f"{samples.name} {step}/{steps}", {name: round(total / REPORT_EVERY, 3) for name, total in totals.items()}, flush=True)
            totals.clear()
    return average.module.eval()


class ParserInUse(nn.Module):
    def __init__(self, parser: Parser) -> None:
        super().__init__()
        self.parser = parser

    def forward(self, tokens: Tensor, colours: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        parts, presence, _, labels = self.parser(tokens, colours)
        hemmed, legged = (labels[..., group].logsumexp(-1)[:, None] for group in (HEMMED_LABELS, LEGGED_LABELS))
        return parts.softmax(-1), presence.sigmoid(), functional.interpolate(hemmed - legged, scale_factor=4, mode="bilinear").sigmoid()


def export(head: Locator | Parser, file: Path) -> None:
    rows, columns = 6, 4
    if isinstance(head, Parser):
        model, extra, outputs = ParserInUse(head), {"colours": torch.zeros(1, rows * DETAIL, columns * DETAIL, 3, dtype=torch.uint8)}, ["parts", "presence", "hemmed"]
    else:
        model, extra, outputs = head, {"grid": torch.zeros(1, rows, columns)}, ["votes"]
    inputs = {"tokens": torch.zeros(1, rows * columns + 1, FEATURES)} | extra
    axes = {"tokens": {1: "count"}} | {name: {1: "rows", 2: "columns"} for name in extra}
    torch.onnx.export(model.eval(), tuple(inputs.values()), file, input_names=list(inputs), output_names=outputs, dynamic_axes=axes,
                      opset_version=17, dynamo=False)
