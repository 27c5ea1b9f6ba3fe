"""Random changes to a picture that keep its marks true."""

import random
import string

import cv2
import numpy as np

from .backbone import resize
from .subjects import PARTS, Picture

Bounds = tuple[float, float, float, float]
"""Left, top, right and bottom, in pixels."""


def chance(probability: float) -> bool:
    return random.random() < probability


def bounds_of(mask: np.ndarray) -> Bounds:
    x, y, width, height = cv2.boundingRect(mask.astype(np.uint8))
    return x, y, x + width, y + height


def crop(picture: Picture, bounds: Bounds) -> Picture:
    height, width = picture.rgb.shape[:2]
    left, top = (int(np.clip(edge, 0, size - 8)) for edge, size in zip(bounds[:2], (width, height)))
    window = np.s_[top:max(round(bounds[3]), top + 8), left:max(round(bounds[2]), left + 8)]
    return Picture(picture.rgb[window].copy(), picture.marks[window].copy())


def around(bounds: Bounds, least: float, most: float) -> Bounds:
    """Widens each side by its own random share of the size."""
    left, top, right, bottom = bounds
    width, height = right - left, bottom - top
    margins = [random.uniform(least, most) * size for size in (max(width, 0.4 * height), 0.4 * max(width, height))] \
        + [random.uniform(least, most) * size for size in (max(width, 0.4 * height), 0.4 * max(width, height))]
    return left - margins[0], top - margins[1], right + margins[2], bottom + margins[3]


def scaled(picture: Picture, width: float, height: float) -> Picture:
    size = max(8, round(width)), max(8, round(height))
    return Picture(resize(picture.rgb, *size), cv2.resize(picture.marks, size, interpolation=cv2.INTER_NEAREST_EXACT))


def with_height(picture: Picture, height: float) -> Picture:
    return scaled(picture, picture.rgb.shape[1] * height / picture.rgb.shape[0], height)


def turned(picture: Picture, degrees: float) -> Picture:
    """Also mirrors half of the time."""
    height, width = picture.rgb.shape[:2]
    matrix = cv2.getRotationMatrix2D((width / 2, height / 2), degrees, 1)
    if chance(0.5):
        matrix[0] = [0, 0, width - 1] - matrix[0]
    return Picture(cv2.warpAffine(picture.rgb, matrix, (width, height), borderMode=cv2.BORDER_REPLICATE),
                   cv2.warpAffine(picture.marks, matrix, (width, height), flags=cv2.INTER_NEAREST))


def paste(canvas: Picture, piece: Picture, x: float, y: float, *, whole: bool = False, behind: bool = False) -> None:
    """Draws the piece's subjects, or all of it, on the canvas, numbered after those already there."""
    height, width = canvas.rgb.shape[:2]
    shift = np.array([[1, 0, round(x)], [0, 1, round(y)]], np.float32)
    shape = np.ones(piece.rgb.shape[:2], np.uint8) if whole else (piece.marks[..., 2] > 0).astype(np.uint8)
    rgb, marks, covered = (cv2.warpAffine(layer, shift, (width, height), flags=cv2.INTER_NEAREST, borderMode=border)
                           for layer, border in ((piece.rgb, cv2.BORDER_REPLICATE), (piece.marks, 0), (shape, 0)))
    if behind:
        covered[canvas.marks[..., 2] > 0] = 0
    marks[..., 2] += (marks[..., 2] > 0) * canvas.marks[..., 2].max()
    alpha = cv2.blur(covered.astype(np.float32), (3, 3))
    canvas.rgb[:] = cv2.blendLinear(rgb, canvas.rgb, alpha, 1 - alpha)
    cv2.copyTo(marks, covered, canvas.marks)


def plain(width: float, height: float) -> Picture:
    shade = random.choice([255, 255, random.randint(215, 250), random.randint(215, 250), random.randint(0, 40), random.randint(40, 215)])
    colour = np.clip(shade + np.random.normal(0, random.choice([0, 4, 25]), 3), 0, 255)
    shape = round(height), round(width), 3
    return Picture(np.full(shape, colour, np.uint8), np.zeros(shape, np.uint8))


def scribble(picture: Picture, count: int) -> None:
    """Captions, buttons and avatars, as on a phone's screen."""
    height, width = picture.rgb.shape[:2]
    for _ in range(count):
        x, y = random.randrange(width), random.randrange(height)
        colour = random.choice([(0, 0, 0), (255, 255, 255), (120, 120, 120), tuple(random.choices(range(256), k=3))])
        if chance(0.7):
            words = "".join(random.choices(string.ascii_letters + string.digits + " " * 12, k=random.randint(4, 40)))
            cv2.putText(picture.rgb, words, (x // 3, y), random.randrange(5), random.uniform(0.35, 0.9), colour, 1, cv2.LINE_AA)
        elif chance(0.5):
            cv2.circle(picture.rgb, (x, y), random.randint(6, 24), colour, random.choice([-1, 2]), cv2.LINE_AA)
        else:
            cv2.rectangle(picture.rgb, (x, y), (x + random.randint(20, 140), y + random.randint(8, 30)), colour, random.choice([-1, 2]))


def recolour_garments(picture: Picture) -> None:
    for part in range(PARTS.index("top"), PARTS.index("bag") + 1):
        where = picture.marks[..., 0] == part
        if chance(0.5) and where.any():
            pixels = (picture.rgb[where][:, np.random.permutation(3)] / 255) ** (random.uniform(0.55, 1.4) * np.random.uniform(0.75, 1.3, 3))
            picture.rgb[where] = 255 * pixels


def rephotograph(rgb: np.ndarray) -> np.ndarray:
    """Another light, lens and compression."""
    levels = (np.arange(256)[:, None] / 255) ** np.exp(random.gauss(0, 0.25)) * np.random.normal(1, 0.05, 3)
    levels = levels * random.uniform(0.8, 1.15) + random.uniform(-0.04, 0.1)
    rgb = cv2.LUT(rgb, np.clip(255 * levels, 0, 255).astype(np.uint8)[None])
    grey = cv2.cvtColor(cv2.cvtColor(rgb, cv2.COLOR_RGB2GRAY), cv2.COLOR_GRAY2RGB)
    saturation = 0 if chance(0.04) else random.uniform(0.6, 1.3)
    rgb = cv2.addWeighted(rgb, saturation, grey, 1 - saturation, 0)
    height, width = rgb.shape[:2]
    if chance(0.45):
        shrink = random.uniform(0.4, 0.8)
        small = resize(rgb, max(8, round(width * shrink)), max(8, round(height * shrink)))
        rgb = resize(cv2.imdecode(cv2.imencode(".jpg", small, [cv2.IMWRITE_JPEG_QUALITY, random.randint(55, 90)])[1], 1), width, height)
    return rgb
