//  Start(3)  +1    /2
//  *2      | +5    -1
//  /2        +4    Exit
export const SAMPLE_MAZE = {
  columnCount: 3,
  rowCount: 3,
  startCell: 0,
  exitCell: 8,
  startTotal: 3,
  target: 8,
  tiles: ["", "+1", "/2", "*2", "+5", "-1", "/2", "+4", ""],
  walls: [[3, 4]],
};
