const Playfield = () => null;

export default Playfield;
