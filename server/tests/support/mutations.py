"""A hypothesis strategy that corrupts a valid file, to reach deeper into a parser than random text does."""

from hypothesis import strategies


@strategies.composite
def mutate_text(draw, text, alphabet):
    for _ in range(draw(strategies.integers(1, 4))):
        index = draw(strategies.integers(0, len(text)))
        replacement = draw(strategies.text(alphabet, max_size=6))
        removed_length = draw(strategies.sampled_from([0, 1, len(replacement), 30]))
        text = text[:index] + replacement + text[index + removed_length :]
    return text
