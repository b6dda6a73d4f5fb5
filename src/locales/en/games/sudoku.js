export default {
  title: "Sudoku",
  rules: ["Fill the grid with 1 to 9.", "No repeats in a row, column or box."],
  help: [],
};
