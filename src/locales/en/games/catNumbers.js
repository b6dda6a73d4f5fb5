export default {
  title: "Cat Numbers",
  rules: [
    "Number the cats in each basket from 1 up.",
    "Matching numbers can't touch.",
  ],
  help: [
    "A basket of 4 squares holds cats 1, 2, 3 and 4, once each.",
    "Cats with the same number can't touch, not even at a corner.",
    "Pick a cat first to place several. Turn on Notes to jot down ideas.",
    "You never need to guess. A hint shows why, and adds 30 seconds.",
  ],
  prompt: "Tap an empty square, then pick a cat for it.",
  basketSize: {
    one: "This tiny basket holds just cat 1.",
    other: "This basket holds cats 1 to %{count}.",
  },
  givenSelected: "Cats with a dark badge stay put. Tap an empty square.",
  touchingValues: "Hiss! Two %{value}s can't touch, not even at a corner.",
  solved: "Every cat has a cosy spot!",
  key: "Cat %{value}",
  basketLabel: "basket %{number}, size %{size}",
  tutorial: [
    "Each basket counts up from 1, with one cat to a square. Tap the star.",
    "Matching cats can't touch, not even at a corner. Tap the star.",
    "Well done! Use both rules to find every cat. Tap the star.",
  ],
  hints: {
    mistake:
      "Cat %{value} doesn't belong in the marked square, so take it out.",
    lastCell:
      "This basket has one square left, and it still needs cat %{value}.",
    hiddenSingle:
      "This basket's %{value} must go here, because its other empty squares touch a %{value}.",
    hiddenSingleAfterElimination:
      "This basket's %{value} must go here, because its other empty squares touch a %{value} or have it crossed out.",
    nakedSingle:
      "Only cat %{value} fits here: each other number is in this basket or touching this square.",
    nakedSingleAfterElimination:
      "Only cat %{value} fits here: each other number is crossed out, in this basket or touching this square.",
    commonNeighbor:
      "This basket's %{value} goes in one of the marked squares, so cross out %{value} where a square touches them all.",
    nakedPair:
      "The two marked squares can only be %{value} and %{second}, so cross those out in the rest of the basket.",
    hiddenPair:
      "In this basket, %{value} and %{second} fit only the two marked squares, so cross out other cats there.",
  },
};
