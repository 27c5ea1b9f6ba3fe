"""The locator finds people and lone garments in a whole photo; the parser labels the pixels of one of them."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from .backbone import FEATURES
from .subjects import PARTS, SOURCE_LABELS

ATTENTION_HEADS = 4


def positions(grid: Tensor) -> Tensor:
    """The centre of each cell, from 0 to 1, as x and y in the last dimension."""
    ones = torch.ones_like(grid[:1, :, :, :1])
    x, y = ((ones.cumsum(axis) - 0.5) / ones.sum(axis, keepdim=True) for axis in (2, 1))
    return torch.cat([x, y], dim=-1)


class Block(nn.Module):
    """Mixes each patch with its neighbours, then with the whole picture."""

    def __init__(self, width: int, attends: bool) -> None:
        super().__init__()
        self.near = nn.Conv2d(width, width, 5, padding=2, groups=width)
        self.attention = nn.ModuleList([nn.LayerNorm(width), nn.Linear(width, 3 * width // 2), nn.Linear(width // 2, width)]) if attends else None
        self.mix = nn.Sequential(nn.LayerNorm(width), nn.Linear(width, 2 * width), nn.GELU(), nn.Linear(2 * width, width))

    def forward(self, grid: Tensor) -> Tensor:
        if self.attention:
            norm, project, merge = self.attention
            query, key, value = project(norm(grid.flatten(1, 2))).reshape(grid.shape[0], -1, 3, ATTENTION_HEADS, merge.in_features // ATTENTION_HEADS).permute(2, 0, 3, 1, 4).unbind()
            grid = grid + merge(functional.scaled_dot_product_attention(query, key, value).transpose(1, 2).flatten(2)).reshape(grid.shape)
        return grid + self.mix(grid + self.near(grid.permute(0, 3, 1, 2)).permute(0, 2, 3, 1))


class Trunk(nn.Module):
    def __init__(self, width: int, attending: list[bool]) -> None:
        super().__init__()
        self.patch, self.whole, self.place = nn.Linear(FEATURES, width), nn.Linear(384, width), nn.Linear(18, width)
        self.blocks = nn.Sequential(*(Block(width, attends) for attends in attending), nn.LayerNorm(width))
        self.register_buffer("mean", torch.zeros(FEATURES))
        self.register_buffer("deviation", torch.ones(FEATURES))

    def forward(self, tokens: Tensor, rows: int, columns: int) -> Tensor:
        # Standardising the weights instead of the tokens gives the same result for a fraction of the work.
        weight = self.patch.weight / self.deviation
        if self.training:
            weight = weight * functional.dropout(torch.ones(FEATURES), 0.15)
        grid = functional.linear(tokens, weight, self.patch.bias - weight @ self.mean)[:, 1:]
        grid = (grid + 0.2 * self.whole(functional.dropout(tokens[:, :1, -384:], 0.3, self.training))).reshape(tokens.shape[0], rows, columns, -1)
        place = 2 * positions(grid) - 1
        waves = torch.cat([place * frequency for frequency in (1.5, 3, 6, 12)], dim=-1)
        return self.blocks(grid + self.place(torch.cat([place, waves.sin(), waves.cos()], dim=-1)))


class Locator(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.trunk, self.out = Trunk(96, [False, True, False, True]), nn.Linear(96, 7)

    def forward(self, tokens: Tensor, grid: Tensor) -> Tensor:
        """Per patch: the logits of cover, of being worn and of box quality, then the box of its subject. Only `grid`'s shape is read."""
        out = self.out(self.trunk(tokens, grid.shape[1], grid.shape[2]))
        centre, reach = positions(out), 0.25 * functional.softplus(out[..., 3:])
        return torch.cat([out[..., :3], centre - reach[..., :2], centre + reach[..., 2:]], dim=-1)


class Parser(nn.Module):
    def __init__(self, width: int = 160, fine: int = 16) -> None:
        super().__init__()
        parts = len(PARTS)
        self.trunk = Trunk(width, [False, True, True])
        self.coarse, self.labels = nn.Linear(width, parts), nn.Linear(width, SOURCE_LABELS)
        self.part_code = nn.Parameter(torch.zeros(parts, width))
        self.judge = nn.Sequential(nn.Linear(width + 2 + parts, width), nn.GELU(), nn.Linear(width, 1))
        self.unfold = nn.Linear(width, fine * 4)
        self.colour = nn.Sequential(nn.Conv2d(3, fine, 4, stride=2, padding=1), nn.ReLU())
        self.edges = nn.Sequential(nn.Conv2d(2 * fine, 24, 3, padding=1), nn.ReLU(), nn.Conv2d(24, 24, 3, padding=2, dilation=2), nn.ReLU(),
                                   nn.Conv2d(24, parts, 1))

    def presence(self, grid: Tensor, coarse: Tensor) -> Tensor:
        """Whether each part is there at all, judged from all its patches together and from how much of the others is seen."""
        shares = coarse.detach().softmax(-1).flatten(1, 2).transpose(1, 2)
        area = shares.sum(-1, keepdim=True)
        pooled = shares.square() @ grid.flatten(1, 2) / (shares.square().sum(-1, keepdim=True) + 1e-3)
        size = area.log1p() / 2
        evidence = [pooled + self.part_code, size, 4 * shares.amax(-1, keepdim=True), size.transpose(1, 2).expand(-1, len(PARTS), -1)]
        return self.judge(torch.cat(evidence, dim=-1))[..., 0]

    def forward(self, tokens: Tensor, colours: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        """`colours` holds 8 x 8 bytes per patch. Returns part logits at 4 x 4 per patch, presence logits, and two outputs for training."""
        grid = self.trunk(tokens, colours.shape[1] // 8, colours.shape[2] // 8)
        coarse = self.coarse(grid)

        def enlarged(cells: Tensor, factor: int) -> Tensor:
            return functional.interpolate(cells.contiguous(memory_format=torch.channels_last), scale_factor=factor, mode="bilinear")

        guide = enlarged(functional.pixel_shuffle(self.unfold(grid).permute(0, 3, 1, 2), 2), 2)
        detail = self.edges(torch.cat([guide, self.colour(colours.permute(0, 3, 1, 2).float() / 48 - 2.5)], dim=1))
        parts = enlarged(coarse.permute(0, 3, 1, 2), 4) + 2 * detail
        return parts.permute(0, 2, 3, 1), self.presence(grid, coarse), coarse, self.labels(grid)
