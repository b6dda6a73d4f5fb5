// Model-labelled exclusions from the word lists of Five Letters. Review the diff
// of answers.json whenever a source package changes.

const splitWords = (text) => text.trim().split(/\s+/);

/** Slurs and obscenities that naughty-words lacks. They are refused as guesses too. */
export const OFFENSIVE_WORDS = splitWords(`
  abbos arsed arses asses bawds bimbo bints bitch boche bolix bonks boobs boong
  bufty chavs chink choad chode chola cholo cissy cocks cooch cooly coons cooze
  craps crapy cunts dagos darky dicks dicky dikey dildo dongs doxie dykes dykey
  faggy fagot fanny fatso fecks feebs femmy frape frigs fubar fucks fugly gimps
  gimpy ginzo gippo gippy gipsy gisms gooks gooky gooly goyim gyppo gyppy gypsy
  haole hebes heils himbo homos honky hoors horny hussy huzzy injun jaaps jaxie
  jewed jewie kafir kikes kraut lesbo lezes lezza lezzy limey lubra merde micks
  minge mongo mongs moobs munts muntu nance nancy nazis negro niger nigga nonce
  nooky ofays orgia orgic paedo pakis penes perve pervs pervy pikey pimps pommy
  ponce poncy poofs poofy poons poove poovy porno porns porny prick pubes punce
  pussy randy raped raper rapes reffo rumpo sakai sambo sexts shags shart shite
  shits shtup sissy skank skimo slags sluts sodom spazz spick spics spiks squaw
  swive taigs tards tarty titty totty trull turds twats wanks wanky wench whity
  whore wigga yarco zambo zigan
`);

/** Words with a violent, sexual, medical, religious, insulting or drug-related sense. */
export const UNSUITABLE_WORDS = splitWords(`
  abort abuse agony arson bawdy bible bigot bleed blood booby booty booze bosom
  bowel brawl bribe brute bully butte butts buxom caste choke cider cigar cocky
  colic colon crazy crime crook cruel crypt curse damns death deity demon devil
  dopey dread drown drunk dummy dumpy dunce dwarf dying enema erect faith fatal
  fatty felon fetus fiend fight filth flesh flirt freak gayer ghoul godly grave
  groin gross harem haunt hippy idiot kinky knife lager leper loony loser lover
  lurid lusts lusty lymph lynch macho madam mania manic moist moron mourn mucus
  muffs naked ninny noose nuder nymph obese opium ovary pagan pansy papal penal
  poker polio polyp poops prude psalm pudgy punch queer rabbi rabid razor retch
  rifle saint saucy screw serum sexes shaft shoot skull slain slash slave smack
  smite smuts snare snuff sober spank spasm spear sperm spook stalk strip swear
  swine thong tipsy toxic toxin tramp tribe trump tumor ulcer unman urine uteri
  venom vicar virus vodka vomit wager whack widow woody wound wrath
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

/** Words that a young child is unlikely to know, slang, and regional words or spellings. */
export const UNFAMILIAR_WORDS = splitWords(`
  aback abate abbey abbot abhor abide abode abyss acrid acute adage adept adobe
  adorn affix afoot agile aglow alias alibi allay allot alloy aloft aloof alpha
  altar amass amble amend amiss ample amply angst annex annul antic anvil aorta
  aptly arbor ardor arise armor array ashen askew aspen asset atone audit aural
  avail avert await axiom azure balmy banal bandy barge baron basis baste bayou
  beady beech beefy befit belch belie beret berth beset bland blare bleak bleat
  bliss blitz blurb blurt bogus botch bough brash brawn brine brink briny broil
  brood brunt budge bugle bulge burly burro byway cacao cache cadet cagey calve
  cameo canny canon caper carat cater caulk cease cedar chafe chaff chasm chide
  chili chuck chute cinch circa civic civil clack clasp cleat cleft clime clout
  clove color corny corps covet cower crank crass crave craze creed crepe crest
  crock crony croon crude cubic curio cynic dally dandy datum daunt debit debug
  debut decoy decry defer deify deign delta delve depot deter dimly diner dingy
  dirge ditto ditty dogma doily dolly donor douse dowdy downy dowry drape drawl
  droll dross dryly dully dunno dusky duvet dwell eater ebony edger edict eerie
  elect elegy elite elope elude ember enact endow ensue envoy epoch erode essay
  ether ethic ethos evade evict evoke exalt excel exert exile expel extol exude
  exult facet farce fauna favor feign feint fetid fiber fiche filch filet filly
  filmy fiver flail flair flank fleck flier flint flora flout fluid fluke flunk
  focal foist folly foray forge forgo forte forth forum fount foyer frail franc
  frank fraud friar frisk frock frond furor gable gaily gamma gamut gaudy gauge
  gaunt gauze gavel gawky genre gimme girth glade gland glean glint gloat gnarl
  gnash goner gonna goody gorge gouge gourd graft grant grief gripe gruel gruff
  guild guile guise gulch gully halon hardy harry haste hasty haven havoc heady
  heath heave hefty hence hitch hoard hoist homey honor horde hotly hovel huffy
  humor idiom idler impel imply inane incur inept inert infer infix inlay inlet
  inter irate irony ivory jaunt jerky jetty jiffy junta juror karat khaki kinda
  kiosk knack knoll labor laden lance lanky lapel lapse larva latch latex lathe
  leach lease leech leery legal letup levee libel liken liker limbo linen liner
  lingo liter lithe liven livid loath lobby lofty lorry lotus louse lousy lowly
  lucid lunge lurch lyric madly maize mamma mange mangy manly manor maria mason
  matte mauve maxim mealy mercy merit metro midst mince mirth miser modal molar
  moldy moral motel motif mousy muggy mulch musty naive nappy nasal natty naval
  needy newsy niche nifty nippy nobly nomad notch octal olden omega onset optic
  ought ounce outdo overt oxide ozone paddy pager parch parka parse pasty patty
  payer pecan peeve peony peril perky pesky peter petty phony piety pious pique
  pithy pivot plaid plaza plead pleat plumb plume plush poach poise pokey polka
  preen prime primp prior privy probe prone prong prose proxy psych puree purge
  putty quail qualm quark quart quash quell query quirk quota rally ratio ratty
  ravel rayon realm rebut recap recur refer regal reign relic remit repel resin
  revel revue rigid rigor riser rivet roach rodeo rogue roman roost rotor rouge
  rouse ruddy rummy rumor rural saber sally salve sassy satin saver savor savvy
  scald scalp scant scoff scope scorn scour scram scuff sedan seedy seize sever
  sheaf shear sheen sheer shire shirk shoal showy shrew shuck shunt sidle siege
  sieve sigma sinew singe sinus sizer skein skimp skulk slack slake slang slate
  slink slump slyly smith smock sneer snide snipe snuff sonic sooty sorta spate
  spawn spire spite spoof spool spore spree sprig spurn spurt squat staid stake
  stark stave stern stint stoke stoop stout strew strut suave suede suite sunup
  surge surly swill swoon taboo tacit tacky taint taker talon taper tardy tarry
  tatty taunt tawny tempo tenet tenor tepee tepid terse theft theta throb thyme
  tidal tilde tinge tinny tonal tonic tonne topaz torso totem tract trait trawl
  tread trend trill tripe trite truce tuner tunic twang tweak tweed twine ultra
  uncut undue unfit unify union unity unsay unset upend urban usage usher usurp
  utter vague valet valid valor valve vapor vault venue verge verve vigil vigor
  villa vinyl viola viral vista vital vocal vogue vouch waive waken wanna waver
  weary weedy weest wharf wield wince winch wispy wordy wreak wreck wrest wring
  yearn yeast yield yokel
`);
