"""The generic words of street names in English, Spanish, French and German, in folded form."""

from collections import defaultdict


def parse_groups(table: str) -> list[list[str]]:
    """Split `table` into groups at commas, and each group into its equivalent words."""
    return [group.split() for group in table.split(",")]


STREET_TYPE_GROUPS = parse_groups("""
    street st str, avenue avenida ave av avda avd aven, boulevard bulevar blvd bv bvar blv bd boul,
    road rd, drive dr drv, lane ln, court ct crt, place pl, terrace ter terr tce, way wy,
    circle cir circ, crescent cres cr, close cl, highway hwy, parkway pkwy pky, freeway fwy,
    expressway expy expwy, turnpike tpke tpk, trail trl, square sq, alley aly, parade pde,
    gardens gdns, grove gr grv, circuit cct, esplanade esp, crossing xing, cove cv, plaza plz,
    loop, mews, row, walk, path, route rte rt, concession conc, extension ext,
    calle cl, camino cno cmno, pasaje pje psje, rambla rbla, ruta, carretera ctra, calzada calz,
    paseo, peatonal, senda, sendero, carrera cra, rue, chemin ch, impasse imp, allee,
    strasse str, weg, platz pl, gasse, ring, damm, chaussee, ufer
""")
DIRECTION_GROUPS = parse_groups("""
    north n nth norte nord, south s sth sur sud, east e este est, west w oeste ouest,
    northeast ne, northwest nw, southeast se, southwest sw
""")
TITLE_GROUPS = parse_groups("""
    saint st, sainte ste, sankt st, santa sta, santo sto, doctor doktor dr, doctora dra,
    general gral gen, coronel cnel, colonel col, capitan captain cap capt, teniente tte,
    presidente president pte pres, ingeniero ing, arquitecto arq, profesor professor prof,
    almirante alte, mariscal mcal, brigadier brig, reverend rev, junior jr
""")
OTHER_GROUPS = parse_groups("""
    mount mt, mountain mtn, fort ft, point pt, heights hts, park pk, lake lk, creek crk ck,
    ridge rdg, valley vly, green grn, great gt, upper upr, lower lwr, center centre ctr,
    junction jct, harbor harbour hbr, county co, continuacion cont, metros mts, francisco fco
""")

STREET_TYPES = frozenset(word for group in STREET_TYPE_GROUPS for word in group)
DIRECTIONS = frozenset(word for group in DIRECTION_GROUPS for word in group)
TITLES = frozenset(word for group in TITLE_GROUPS for word in group)
PARTICLES = frozenset({"the", "of", "de", "del", "la", "las", "el", "los", "y", "du", "des", "le"})
# Words that do not identify a street by themselves.
GENERIC_WORDS = STREET_TYPES | DIRECTIONS | TITLES | PARTICLES

# German writes these types either as a separate word or joined to the name.
COMPOUND_TYPES = ("strasse", "weg", "platz", "gasse", "allee", "damm", "chaussee", "ufer")

ORDINAL_WORDS = parse_groups("""
    first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth,
    thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth
""")
ORDINAL_GROUPS = [[*words, str(value)] for value, words in enumerate(ORDINAL_WORDS, start=1)]


def build_synonyms() -> dict[str, frozenset[str]]:
    synonyms: defaultdict[str, frozenset[str]] = defaultdict(frozenset)
    groups = STREET_TYPE_GROUPS + DIRECTION_GROUPS + TITLE_GROUPS + OTHER_GROUPS + ORDINAL_GROUPS
    for group in groups:
        for word in group:
            synonyms[word] |= frozenset(group)
    return dict(synonyms)


# "st" has the synonyms of both "street" and "saint", which are not synonyms of each other.
SYNONYMS = build_synonyms()
