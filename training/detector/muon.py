"""Muon (Jordan et al., 2024) reaches a given loss in fewer steps than Adam. PyTorch's own uses bfloat16, which most CPUs emulate slowly."""

import torch
from torch import Tensor

MOMENTUM, DECAY = 0.95, 0.1


def orthogonalised(matrix: Tensor) -> Tensor:
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalised(matrix.T).T
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(4):
        gram = matrix @ matrix.T
        matrix = 3.4445 * matrix + (2.0315 * gram @ gram - 4.775 * gram) @ matrix
    return matrix


class Muon(torch.optim.Optimizer):
    def __init__(self, matrices: list[Tensor], rate: float) -> None:
        super().__init__(matrices, {"lr": rate})
        self.velocities = [torch.zeros_like(matrix) for matrix in matrices]

    @torch.no_grad()
    def step(self) -> None:
        (group,) = self.param_groups
        for matrix, velocity in zip(group["params"], self.velocities):
            velocity.lerp_(matrix.grad, 1 - MOMENTUM)
            update = orthogonalised(matrix.grad.lerp(velocity, MOMENTUM))
            matrix.mul_(1 - group["lr"] * DECAY).sub_(update, alpha=0.2 * group["lr"] * max(matrix.shape) ** 0.5)
