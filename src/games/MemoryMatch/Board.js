import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import Deferred from "../../components/Deferred";
import PopIn from "../../components/PopIn";

import Card from "./Card";
import CardBacks from "./CardBacks";

const Board = ({ G, slots, layout, isSolo, onFlip }) => {
  // A card mounts its own views and animation only when it first turns over.
  const [flippedIndexes, setFlippedIndexes] = useState([]);
  const newIndexes = [...G.cards.keys()].filter(
    (index) =>
      (G.cards[index].ownerIndex !== null || G.faceUpIndexes.includes(index)) &&
      !flippedIndexes.includes(index)
  );
  if (newIndexes.length > 0) {
    setFlippedIndexes([...flippedIndexes, ...newIndexes]);
  }
  const unflippedBoxes = useMemo(
    () =>
      slots
        .filter((_, index) => !flippedIndexes.includes(index))
        .map(({ box }) => box),
    [slots, flippedIndexes]
  );
  return (
    <PopIn fromScale={0.85} style={StyleSheet.absoluteFill}>
      <Deferred>
        <CardBacks
          boxes={unflippedBoxes}
          width={layout.boardWidth}
          height={layout.boardHeight}
        />
      </Deferred>
      {G.cards.map(({ pictureId, ownerIndex }, cardIndex) => (
        <Card
          key={cardIndex}
          cardIndex={cardIndex}
          slot={slots[cardIndex]}
          pictureId={pictureId}
          ownerIndex={ownerIndex}
          isSelected={G.faceUpIndexes.includes(cardIndex)}
          isSolo={isSolo}
          hasFlipped={flippedIndexes.includes(cardIndex)}
          onFlip={onFlip}
        />
      ))}
    </PopIn>
  );
};

export default Board;
