export default {
  title: "Cat Numbers",
  rules: [
    "Number the cats in each basket from 1 up.",
    "Matching numbers can't touch.",
  ],
  help: [],
};
