"""Training scenes: whole photos for the locator, and close-ups of one subject for the parser."""

import random
from dataclasses import dataclass

import numpy as np

from .edits import around, bounds_of, chance, crop, paste, plain, recolour_garments, scaled, scribble, turned, with_height
from .subjects import PARTS, Picture, Subject


@dataclass
class Scenes:
    people: list[Subject]
    garments: list[Subject]

    def posed(self, subject: Subject) -> Picture:
        picture = turned(subject.load(), random.choice([0, random.gauss(0, 4), random.gauss(0, 11)]))
        if chance(0.3):
            recolour_garments(picture)
        return picture

    def backdrop(self, width: float, height: float) -> Picture:
        """Plain, or the street beside somebody."""
        if chance(0.5):
            return plain(width, height)
        picture = self.posed(random.choice(self.people))
        left, _, right, _ = bounds_of(picture.marks[..., 2])
        top = random.uniform(0, 500)
        left, right = (0, left) if left > picture.rgb.shape[1] - right else (right, picture.rgb.shape[1])
        street = scaled(crop(picture, (left, top, right, top + random.uniform(150, 500))), width, height)
        street.marks[:] = 0
        return street

    def cut_out(self, picture: Picture, height: float) -> Picture:
        return with_height(crop(picture, bounds_of(picture.marks[..., 2])), height)

    def add_neighbour(self, picture: Picture, side: int) -> None:
        left, top, right, bottom = bounds_of(picture.marks[..., 2] == 1)
        other = self.cut_out(self.posed(random.choice(self.people)), (bottom - top) * random.uniform(0.8, 1.1))
        height, width = other.rgb.shape[:2]
        centre = (left + right) / 2 + side * random.uniform(0.55, 1.1) * (right - left + width) / 2
        paste(picture, other, centre - width / 2, bottom - height + random.gauss(0, 20), behind=chance(0.65))

    def person(self, subject: Subject, company: float) -> Picture:
        """Subject 1 is the given person, perhaps moved to another place and joined by others."""
        picture = self.posed(subject)
        if chance(0.15):
            canvas = self.backdrop(*picture.rgb.shape[1::-1])
            paste(canvas, picture, 0, 0)
            picture = canvas
        if chance(company):
            for side in random.sample([-1, 1], random.choice([1, 1, 2])):
                self.add_neighbour(picture, side)
        return picture

    def framed(self, picture: Picture, whole: float) -> Picture:
        """The whole figure, or its upper, lower or middle part."""
        if chance(whole):
            return picture
        _, top, _, bottom = bounds_of(picture.marks[..., 2] == 1)
        start, end = random.choices([(-1, random.uniform(0.27, 0.8)), (random.uniform(0.35, 0.65), 2),
                                     (random.uniform(0.08, 0.18), random.uniform(0.5, 0.85))], [6, 2, 1])[0]
        return crop(picture, (0, top + start * (bottom - top), picture.rgb.shape[1], top + end * (bottom - top)))

    def lone_garment(self, subject: Subject) -> Picture:
        """A flat-lay as it is or as a product shot; from a person, their bag or shoes."""
        picture = self.posed(subject)
        if subject.worn:
            part = PARTS.index("bag" if (picture.marks[..., 0] == PARTS.index("bag")).sum() > 3500 else "shoes")
            if (picture.marks[..., 0] == part).any():
                picture.marks[picture.marks[..., 0] != part] = 0
        elif chance(0.6):
            return picture
        piece = self.cut_out(picture, 360)
        height, width = piece.rgb.shape[:2]
        spare = random.uniform(1.1, 1.8)
        canvas = self.backdrop(spare * max(width, 0.7 * height), spare * max(height, 0.7 * width))
        paste(canvas, piece, (canvas.rgb.shape[1] - width) * random.uniform(0.3, 0.7), (canvas.rgb.shape[0] - height) * random.uniform(0.3, 0.7))
        return canvas

    def close_up(self, subject: Subject, worn: bool) -> Picture:
        picture = self.framed(self.person(subject, 0.2), 0.66) if worn else self.lone_garment(subject)
        picture.marks[picture.marks[..., 2] != 1] = 0
        if chance(0.08):
            scribble(picture, 5)
        return crop(picture, around(bounds_of(picture.marks[..., 2]), -0.02, 0.3 if chance(0.2) else 0.16))

    def portrait(self, whole: float = 0.6, company: float = 0.15) -> Picture:
        picture = self.framed(self.person(random.choice(self.people), company), whole)
        return crop(picture, around(bounds_of(picture.marks[..., 2]), 0, random.choice([0.2, 0.6, 2])))

    def side_by_side(self, panels: list[Picture]) -> Picture:
        panels = [with_height(panel, 520 * random.choice([1, random.uniform(0.6, 1)])) for panel in panels]
        gap = random.choice([0, 0, 12])
        canvas, x = self.backdrop(sum(panel.rgb.shape[1] + gap for panel in panels), 520), 0
        for panel in panels:
            paste(canvas, panel, x, random.random() * (520 - panel.rgb.shape[0]), whole=True)
            x += panel.rgb.shape[1] + gap
        return canvas

    def crowd(self) -> Picture:
        """One to five people in a wide place, near or far."""
        count, size = random.randint(1, 5), random.uniform(260, 900)
        canvas = self.backdrop(max(random.uniform(450, 900), count * size * 0.3), 560)
        for place in np.random.permutation(count):
            other = self.cut_out(self.posed(random.choice(self.people)), size * random.uniform(0.85, 1.1))
            height, width = other.rgb.shape[:2]
            x = (place + random.uniform(0.3, 0.7)) / count * canvas.rgb.shape[1] - width / 2
            paste(canvas, other, x, max(0, 560 - height) * 0.6 + random.uniform(0, 60))
        return canvas

    def inset(self, photo: Picture) -> Picture:
        """The photo within a phone's or a computer's screen, or small in a large place."""
        width, height = random.choice([(400, 860), (400, 860), (520, 780), (860, 540)])
        canvas = plain(width, height) if chance(0.7) else self.backdrop(width, height)
        scribble(canvas, random.randint(0, 40))
        fit = min(width / photo.rgb.shape[1], 0.85 * height / photo.rgb.shape[0]) * random.choice([1, random.uniform(0.55, 1)])
        photo = with_height(photo, fit * photo.rgb.shape[0])
        paste(canvas, photo, random.random() * (width - photo.rgb.shape[1]), random.random() * (height - photo.rgb.shape[0]), whole=True)
        scribble(canvas, random.randint(0, 6))
        return canvas

    def nothing(self) -> Picture:
        canvas = self.backdrop(random.uniform(400, 800), random.uniform(400, 800))
        scribble(canvas, random.choice([0, 0, 20, 120]))
        return canvas

    def whole_photo(self) -> tuple[Picture, bool]:
        """A scene, and whether its subjects are people."""
        def garment() -> Picture:
            return self.lone_garment(random.choice(self.garments if chance(0.85) else self.people))

        kinds = [
            (22, True, self.portrait),
            (10, True, lambda: self.portrait(company=1)),
            (14, True, lambda: self.side_by_side([self.portrait(0.85, 0) for _ in range(random.randint(2, 3))])),
            (10, True, self.crowd),
            (14, True, lambda: self.inset(self.portrait(0.8))),
            (17, False, garment),
            (3, False, lambda: self.inset(garment())),
            (3, False, lambda: self.side_by_side([garment() for _ in range(random.randint(2, 3))])),
            (7, False, self.nothing),
        ]
        _, worn, make = random.choices(kinds, [kind[0] for kind in kinds])[0]
        return make(), worn
