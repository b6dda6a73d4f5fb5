// Model-labelled words of 4 to 10 letters. Each key is also a key of
// `games.hangman.categories`, the clue.
const WORDS_BY_CATEGORY = {
  animals: `
    badger bear beaver camel chameleon cheetah crocodile donkey elephant frog
    giraffe goat gorilla hamster hedgehog hippo horse kangaroo kitten koala
    leopard lion lizard llama monkey mouse otter panda puppy rabbit raccoon
    reindeer sheep sloth snake squirrel tiger tortoise wolf zebra`,
  birds: `
    blackbird canary chicken crow dove duck duckling eagle falcon flamingo goose
    ostrich parrot peacock pelican penguin pigeon puffin robin rooster seagull
    sparrow stork swan toucan turkey vulture woodpecker`,
  sea: `
    anchor clam clownfish coral crab dolphin island jellyfish lobster octopus
    orca oyster pearl reef salmon seahorse seal seashell seaweed shark shrimp
    squid starfish stingray swordfish tuna turtle walrus wave whale`,
  produce: `
    apple apricot avocado banana bean blueberry broccoli cabbage carrot celery
    cherry coconut corn cucumber garlic grape kiwi lemon lettuce lime mango
    melon onion peach pear pepper pineapple plum potato pumpkin radish raspberry
    spinach strawberry tomato watermelon`,
  food: `
    biscuit bread burger butter cereal cheese chocolate cookie cupcake dumpling
    honey juice lemonade lollipop milk milkshake muffin noodles pancake pasta
    pizza popcorn porridge pretzel pudding rice salad sandwich smoothie soup
    spaghetti sushi taco toast waffle yogurt`,
  body: `
    ankle bone brain cheek chin elbow eyebrow eyelash finger foot forehead
    freckle hair hand head heart heel knee mouth muscle neck nose shoulder
    skeleton skin stomach thumb tongue tooth wrist`,
  clothes: `
    apron belt boots bracelet cardigan coat costume dress glasses gloves helmet
    hoodie jacket jeans mittens necklace poncho raincoat sandals scarf shirt
    shoes shorts skirt slippers socks sunglasses sweater swimsuit trousers
    uniform watch`,
  home: `
    bathroom bedroom blanket bowl broom carpet ceiling chair chimney clock
    cupboard curtain cushion door doorbell drawer fork fridge garage kettle
    kitchen lamp mirror oven pillow plate shower sofa spoon stairs table
    television toaster toothbrush towel window`,
  school: `
    alphabet answer backpack calculator chalk classroom computer crayon desk
    dictionary eraser glue history homework lesson library lunchbox marker
    notebook number paint paper pencil playground question reading ruler science
    scissors spelling sticker student`,
  transport: `
    ambulance bicycle boat bulldozer canoe carriage digger ferry glider
    helicopter kayak motorbike plane raft sailboat scooter ship skateboard
    speedboat submarine taxi tractor train tram tricycle truck tugboat unicycle
    wagon yacht`,
  nature: `
    acorn beach blossom branch breeze butterfly cactus cave cloud daisy desert
    flower forest grass icicle jungle lake leaf lightning meadow mountain pebble
    pond puddle rainbow river rose snowflake storm sunflower sunshine thunder
    tulip valley volcano waterfall`,
  space: `
    alien asteroid astronaut comet crater earth eclipse galaxy gravity jupiter
    mars mercury meteor moon neptune orbit planet rocket satellite saturn
    spaceship spacesuit star telescope universe venus`,
  sports: `
    badminton baseball basketball bowling climbing cricket cycling diving
    football goalkeeper golf gymnastics hockey judo karate medal race referee
    rowing rugby running skating skiing stadium surfing swimming team tennis
    trampoline trophy volleyball whistle`,
  music: `
    band banjo cello choir chorus clarinet concert drum flute guitar harmonica
    harp lullaby melody microphone orchestra piano recorder rhythm saxophone
    song tambourine trombone trumpet tune ukulele violin xylophone`,
  jobs: `
    actor artist author baker builder carpenter chef dancer dentist detective
    doctor driver engineer farmer gardener inventor judge librarian lifeguard
    mechanic nurse painter pilot plumber sailor scientist singer teacher waiter
    zookeeper`,
  stories: `
    adventure beanstalk castle crown dragon fairy genie giant gnome goblin king
    kingdom knight magic mermaid monster palace pirate potion prince princess
    queen spell throne tower treasure troll unicorn wand wish witch wizard`,
};

export const WORDS = Object.entries(WORDS_BY_CATEGORY).flatMap(
  ([category, text]) =>
    text
      .trim()
      .split(/\s+/)
      .map((answer) => ({ answer, category }))
);
