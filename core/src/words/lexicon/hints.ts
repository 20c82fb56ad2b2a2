import type { Category } from '../../vocabulary';

/** Brands and general words that point to a category without being another name for a thing. */
export const HINTS: Partial<Record<Category, string>> = {
  furniture: `ikea billy malm pax hemnes poäng ektorp expedit besta ivar ercol unit drawer seater
    suite chaise stand liege garnitur sitzer wohnwand buffet konsolentisch gestell`,
  household: `dyson vileda brabantia rowenta vorwerk lighting led storage linen cover decor cleaner
    duster laundry bathroom shower toilet massage epilator hair brush holder hook frame print
    diffuser strahler licht beleuchtung reiniger wäsche bezug bad dusche haar bürste heizung
    schmuckkästchen halter haken rahmen ständer aufbewahrung pflege`,
  kitchen: `pyrex creuset nutribullet tefal kenwood kitchenaid tassimo brita wmf krups delonghi denby
    dish cooking baking utensil ramekin mould griddle chopper percolator dehydrator tongs platter
    kocher mühle presse form dose service backen koch zerkleinerer dörrgerät`,
  electronics: `sony samsung panasonic lg hp dell lenovo epson canon nikon logitech bose sonos huawei
    alexa echo chromecast bluetooth usb hdmi wifi wlan ethernet player recorder audio video digital
    aerial antenna hub dock fax copier plug socket display rekorder spieler anlage stecker steckdose
    laufwerk antenne funkgerät kopierer`,
  clothing: `levis nike adidas zara primark clarks martens converse uniqlo top polo outfit wear lingerie
    brogue loafer clutch brooch ladies mens womens damen herren mode oberteil kette tuch tracht dirndl`,
  kids: `nerf peppa schleich sylvanian vtech haba ravensburger tonies tiptoi pokemon disney fisher
    jumperoo maxicosi bugaboo stokke pampers monopoly scrabble playdoh train dinosaur puppet nursery
    teether bumbo wickel spiel weaning kindergarten bagger lokomotive`,
  books: `guide revision annual anthology literature reader volume manual workbook asterix heft
    ratgeber literatur lektüre film`,
  bikes: `shimano raleigh puky woom schwalbe cycling derailleur brake bremse schaltung felge`,
  sports: `yoga gym fitness exercise camping hiking fishing climbing swimming rugby boxing pilates
    snooker squash cue trainer sport training angeln wandern kletter schwimm tauch`,
  tools: `makita dewalt ryobi einhell dremel stanley workmate diy bit blade bolt hinge cutter varnish
    grout plaster sealant insulation pipe lock door wood mdf fräse schloss scharnier holz rohr kleber
    dämmung mörtel tür löt`,
  garden: `flymo gardena weber patio lawn grass hedge bamboo rose bulb trowel cane shears decking stone slab
    sleeper outdoor yucca geranium rasen hecke balkon terrasse beet stein bambus gras`,
  food: `tins tinned canned organic vegan gluten chickpea pea pepper garlic orange peach leek spinach
    mushroom fish chicken pizza sandwich meal drink wine beer oil vinegar salt bio getränk wein bier
    erbse paprika knoblauch pilz fisch gericht essig salz`,
};
