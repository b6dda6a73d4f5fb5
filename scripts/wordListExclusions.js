// Model-labelled exclusions from the word lists of Five Letters. Review the diff
// of answers.json whenever a source package changes.

const splitWords = (text) => text.trim().split(/\s+/);

/** Slurs and obscenities that naughty-words lacks. They are refused as guesses too. */
export const OFFENSIVE_WORDS = splitWords(`
  abbos arsed arses asses bints bitch boobs boong chink choad chode cocks cooly
  coons cunts dagos darky dicks dildo dykes dykey faggy fagot fanny fucks gimps
  gippo gooks gyppo gyppy homos honky horny hussy injun jewed jewie kafir kikes
  lesbo lezza lezzy micks mongs munts negro nigga nonce pakis pikey pimps poofs
  poofy porno porns porny prick pubes pussy raped raper rapes shags shite shits
  skank sluts spazz spick spics spiks squaw tards titty turds twats wanks wanky
  whore
`);

/** Words with a violent, sexual, medical, religious, insulting or drug-related sense. */
export const UNSUITABLE_WORDS = splitWords(`
  abort abuse agony arson bawdy bible bigot blood booby booty booze bosom bowel
  brawl bribe brute bully butte butts buxom caste choke cigar cocky colic colon
  crazy crime crook cruel crypt curse damns death deity demon devil dopey drown
  drunk dummy dumpy dunce dwarf dying enema erect fatal fatty felon fetus fiend
  filth flesh flirt freak gayer ghoul godly grave groin gross gypsy harem hippy
  idiot kinky lager leper loony loser lover lurid lusts lusty lymph lynch macho
  madam mania manic moist moron mourn mucus muffs naked ninny noose nuder nymph
  obese opium ovary pagan pansy papal penal poker polio polyp poops prude psalm
  pudgy queer rabbi rabid razor retch rifle saint saucy screw serum sexes shaft
  shoot sissy slain slash slave smite smuts snuff sober spank spasm sperm spook
  stalk strip swear swine thong tipsy toxic toxin tramp tribe trump tumor ulcer
  unman urine uteri vicar virus vodka vomit wager whack widow wound wrath
`);

/** Irregular plurals, past forms, -ing forms and comparatives that the suffix rules miss. */
export const INFLECTED_WORDS = splitWords(`
  abler acing aging algae aping apter arose awing awoke axing barer baser began
  begun being blown bluer borne bound broke built burnt cacti chose clung coyer
  crept cuing cuter dealt dimer direr doing drank drawn drier drove dwelt eaten
  eking elves fewer finer flown flung found freed freer froze fungi geese genii
  given going grown haler heard huger icier kneed knelt knobs known lamer laxer
  lying meant media muter newer nicer oases odder older owing paler pawns pence
  purer radii rarer rawer redid rifer riper risen ruder ruing safer sager saner
  shone shook shown shyer slept slier slung slunk smelt smote sorer spent spoke
  stank stole stood stuck stung stunk suing surer swept swore sworn swung taken
  tamer teeth threw treed truer tying undid using viler vying wider wiser woken
  women woven wrote wrung wryer
`);

/** Words that a young child is unlikely to know, slang, and regional words. */
export const UNFAMILIAR_WORDS = splitWords(`
  aback abate abbey abbot abhor abide abode abyss acrid acute adage adept adobe
  adorn affix afoot agile aglow alias alibi allay allot alloy aloft aloof alpha
  altar amass amble amend amiss ample amply angst annex annul antic anvil aorta
  aptly arbor ardor arise array ashen askew aspen asset atone audit aural avail
  avert axiom azure balmy banal bandy barge baron basis baste bayou beady beech
  beefy befit belch belie berth beset bland blare bleak bleat blitz blurb blurt
  bogus botch bough brash brawn brine brink briny broil brood brunt budge bulge
  burly burro byway cacao cache cadet cagey calve cameo canny canon caper carat
  cater caulk cease cedar chafe chaff chasm chide chuck chute cinch circa civic
  civil clack clasp cleat cleft clime clout clove corny corps covet cower crank
  crass crave craze creed crepe crest crock crony croon crude cubic curio cynic
  dally dandy datum daunt debit debug debut decoy decry defer deify deign delta
  delve depot deter dimly dingy dirge ditto ditty dogma doily donor douse dowdy
  downy dowry drape drawl droll dross dryly dully dunno dusky dwell eater ebony
  edger edict eerie elect elegy elite elope elude enact endow ensue envoy epoch
  erode essay ether ethic ethos evade evict evoke exalt excel exert exile expel
  extol exude exult facet farce fauna feign feint fetid fiber fiche filch filet
  filly filmy fiver flail flair flank fleck flier flora flout fluid fluke flunk
  focal foist folly foray forge forgo forte forth forum fount foyer frail franc
  frank fraud friar frisk frock frond furor gable gaily gamma gamut gaudy gauge
  gaunt gauze gavel gawky genre gimme girth glade gland glean glint gloat gnarl
  gnash goner gonna goody gorge gouge gourd graft grief gripe gruel gruff guild
  guile guise gulch gully halon hardy harry haste hasty haven havoc heady heath
  heave hefty hence hitch hoard hoist homey horde hotly hovel huffy idiom idler
  impel imply inane incur inept inert infer infix inlay inlet inter irate irony
  ivory jaunt jerky jetty junta juror karat khaki kinda knack knoll labor laden
  lance lanky lapel lapse larva latch latex lathe leach lease leech leery legal
  letup levee libel liken liker linen liner lingo lithe liven livid loath lobby
  lofty lorry lotus louse lousy lowly lucid lunge lurch lyric madly maize mamma
  mange mangy manly manor maria mason matte mauve maxim mealy mercy merit metro
  midst mince mirth miser modal molar moral motif mousy muggy mulch musty naive
  nappy nasal natty naval needy newsy niche nippy nobly nomad notch octal olden
  omega onset optic ought outdo overt oxide ozone paddy pager parch parka parse
  pasty payer peeve peony peril perky peter petty phony piety pious pique pithy
  pivot plaid plaza plead pleat plumb plume poach poise pokey polka preen prime
  primp prior privy probe prone prong prose proxy psych puree purge putty quail
  qualm quark quart quash quell query quirk quota rally ratio ratty ravel rayon
  realm rebut recap recur refer regal reign relic remit repel resin revel revue
  rigid rigor riser rivet roach rogue roman rotor rouge rouse ruddy rummy rural
  saber sally salve sassy satin saver savor savvy scald scalp scant scoff scope
  scorn scour scram scuff sedan seedy seize sever sheaf shear sheen sheer shire
  shirk shoal showy shrew shuck shunt sidle siege sieve sigma sinew singe sinus
  sizer skein skimp skulk slack slake slang slate slink slump slyly smith smock
  snide snipe snuff sonic sorta spate spawn spire spite spoof spool spore spree
  sprig spurn spurt squat staid stake stark stave stern stint stoke stoop stout
  strew suave suede suite sunup surge surly swill swoon taboo tacit tacky taint
  taker talon taper tardy tarry tatty taunt tawny tempo tenet tenor tepee tepid
  terse theft theta throb thyme tidal tilde tinge tinny tonal tonic tonne topaz
  torso totem tract trait trawl tread trend trill tripe trite tuner tunic twang
  tweak tweed twine ultra uncut undue unfit unify union unity unsay unset upend
  urban usage usher usurp utter vague valet valid valor valve vapor vault venue
  verge verve vigil vigor vinyl viola viral vista vital vocal vogue vouch waive
  waken wanna waver weary weedy weest wharf wield wince winch wispy wordy wreak
  wreck wrest wring yearn yeast yield yokel
`);
