"""Draws stand-in portraits for the seeded guardians."""

from io import BytesIO
from random import Random

from PIL import Image, ImageDraw

BACKGROUND_AND_SHIRT_COLORS = [
    ("#E0ECFF", "#1F5CC7"),
    ("#FFE8F1", "#C81E63"),
    ("#EEE7FF", "#6A3FD1"),
    ("#FFF0D3", "#D98A1F"),
    ("#DBF6EE", "#0A7460"),
]
SKIN_COLORS = ["#8D5A3B", "#7A4A2E", "#9C6844"]


def draw_portrait(full_name: str) -> bytes:
    random = Random(full_name)
    background_color, shirt_color = random.choice(BACKGROUND_AND_SHIRT_COLORS)
    skin_color = random.choice(SKIN_COLORS)
    image = Image.new("RGB", (1000, 1000), background_color)
    draw = ImageDraw.Draw(image)
    draw.ellipse((130, 690, 870, 1350), fill=shirt_color)
    draw.rounded_rectangle((425, 540, 575, 770), radius=75, fill=skin_color)
    draw.ellipse((290, 140, 710, 540), fill="#241A17")
    draw.ellipse((325, 230, 675, 650), fill=skin_color)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
