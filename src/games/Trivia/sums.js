import { getRandomInteger, getRandomItem } from "../../engine/random";

/** Writes a negative `value` with the typographic minus sign. */
export const formatSigned = (value) => String(value).replace("-", "−");

const formatOperand = (value) =>
  value < 0 ? `(${formatSigned(value)})` : value;

const OPERATIONS = {
  "+": (left, right) => left + right,
  "−": (left, right) => left - right,
  "×": (left, right) => left * right,
  "÷": (left, right) => left / right,
};

const createOperation = (left, operator, right) => {
  // Adding 0 turns -0 into 0.
  const answer = OPERATIONS[operator](left, right) + 0;
  const text = `${formatSigned(left)} ${operator} ${formatOperand(right)}`;
  return { text, answer, steps: [`${text} = ${formatSigned(answer)}`] };
};

const combineOperations = (text, first, second) => ({
  text,
  answer: second.answer,
  steps: [...first.steps, ...second.steps],
});

// Each builder takes `getOperand`, which returns a random integer in the level's range.
const SUM_BUILDERS = {
  addition: (getOperand) => createOperation(getOperand(), "+", getOperand()),
  subtraction: (getOperand) => {
    const right = getOperand();
    return createOperation(getOperand() + right, "−", right);
  },
  multiplication: (getOperand) =>
    createOperation(getOperand(), "×", getOperand()),
  division: (getOperand) => {
    const divisor = getOperand();
    return createOperation(getOperand() * divisor, "÷", divisor);
  },
  negativeDifference: (getOperand) => {
    const left = getOperand();
    return createOperation(left, "−", left + getOperand());
  },
  negativeAddend: (getOperand) =>
    createOperation(-getOperand(), "+", getOperand()),
  negativeFactor: (getOperand) =>
    createOperation(getOperand(), "×", -getOperand()),
  precedence: (getOperand) => {
    const addend = getOperand();
    const product = SUM_BUILDERS.multiplication(getOperand);
    const total = createOperation(addend, "+", product.answer);
    return combineOperations(`${addend} + ${product.text}`, product, total);
  },
  brackets: (getOperand) => {
    const factor = getOperand();
    const difference = createOperation(getOperand(), "−", getOperand());
    const product = createOperation(difference.answer, "×", factor);
    return combineOperations(
      `(${difference.text}) × ${factor}`,
      difference,
      product
    );
  },
};

// One row for each maths level: a builder's name and its [min, max] operand.
const SUM_RANGES = [
  { addition: [1, 6], subtraction: [1, 5] },
  { addition: [4, 12], subtraction: [3, 10] },
  { addition: [10, 30], subtraction: [5, 15], multiplication: [2, 5] },
  { subtraction: [10, 30], multiplication: [2, 8], division: [2, 5] },
  { addition: [25, 70], multiplication: [4, 10], division: [3, 9] },
  { multiplication: [6, 12], division: [4, 10], negativeDifference: [1, 9] },
  { division: [6, 12], negativeDifference: [5, 25], negativeAddend: [2, 15] },
  { subtraction: [40, 120], negativeAddend: [10, 40], precedence: [2, 8] },
  { negativeFactor: [3, 10], precedence: [4, 11], brackets: [2, 9] },
  {
    multiplication: [11, 19],
    negativeFactor: [7, 14],
    precedence: [7, 14],
    brackets: [4, 16],
  },
];

/** Returns `{ text, answer, steps }` for `tierIndex`, from 0 (easiest) to 9. */
export const createSum = (generator, tierIndex) => {
  const [builderName, [min, max]] = getRandomItem(
    generator,
    Object.entries(SUM_RANGES[tierIndex])
  );
  return SUM_BUILDERS[builderName](() => getRandomInteger(generator, min, max));
};
