import { stemWord } from './words';

/** Portuguese food words, without accents, and the words that USDA names use for them. */
const ENTRIES = `
  abacate:avocado abacaxi:pineapple abobora:pumpkin,squash abobrinha:zucchini acafrao:saffron
  acelga:chard acem:chuck acucar:sugar adocante:sweetener agriao:watercress agua:water
  aipim:cassava aipo:celery alcachofra:artichoke alcatra:sirloin alecrim:rosemary alface:lettuce
  alho:garlic ameixa:plum,prune amendoa:almond amendoim:peanut amora:blackberry arroz:rice asa:wing
  aspargo:asparagus assada:roasted,baked assado:roasted,baked atum:tuna aveia:oat avela:hazelnut
  azeite:olive azeitona:olive bacalhau:cod batata:potato berinjela:eggplant beterraba:beet
  bico:chickpea bife:steak biscoito:cookie,cracker bisteca:chop bolacha:cookie,cracker bolo:cake
  bovina:beef branca:white branco:white brocolis:broccoli cacau:cocoa cafe:coffee caju:cashew
  camarao:shrimp canela:cinnamon caqui:persimmon caranguejo:crab carne:beef,pork,lamb
  castanha:nut,chestnut cebola:onion cenoura:carrot centeio:rye cereja:cherry cerveja:beer
  cevada:barley cha:tea chuchu:chayote clara:white coco:coconut codorna:quail coentro:coriander
  cogumelo:mushroom condensado:condensed congelada:frozen congelado:frozen coracao:heart
  cordeiro:lamb costela:rib couve:collard,kale coxa:drumstick cozida:cooked,boiled
  cozido:cooked,boiled creme:cream cru:raw crua:raw cuscuz:couscous damasco:apricot defumada:smoked
  defumado:smoked desnatado:nonfat,skim doce:sweet enlatada:canned enlatado:canned ervilha:pea
  espinafre:spinach farelo:bran farinha:flour feijao:bean figado:liver figo:fig file:fillet
  flor:cauliflower framboesa:raspberry frances:french frango:chicken frita:fried frito:fried
  gelatina:gelatin geleia:jam,jelly gema:yolk gengibre:ginger gergelim:sesame girassol:sunflower
  goiaba:guava grao:grain,chickpea grego:greek grelhada:grilled,broiled grelhado:grilled,broiled
  inhame:yam integral:whole,brown iogurte:yogurt kiwi:kiwifruit lagosta:lobster laranja:orange
  lata:canned leite:milk lentilha:lentil limao:lemon,lime lingua:tongue linguica:sausage
  linhaca:flaxseed lombo:loin lula:squid maca:apple macarrao:pasta,spaghetti macaxeira:cassava
  maionese:mayonnaise mamao:papaya mandioca:cassava manga:mango manjericao:basil manteiga:butter
  maracuja:passion margarina:margarine mel:honey melancia:watermelon melao:melon mexerica:tangerine
  mexido:scrambled mignon:tenderloin milho:corn mirtilo:blueberry moida:ground molho:sauce
  morango:strawberry mostarda:mustard mucarela:mozzarella mussarela:mozzarella nabo:turnip
  noz:walnut oleo:oil oliva:olive ostra:oyster ovo:egg palmito:palm panqueca:pancake pao:bread
  parmesao:parmesan pato:duck peito:breast peixe:fish pele:skin pepino:cucumber pera:pear
  peru:turkey pessego:peach pimenta:pepper pimentao:pepper pipoca:popcorn pistache:pistachio
  polvo:octopus porco:pork presunto:ham preta:black preto:black pudim:pudding pure:mashed,puree
  queijo:cheese quiabo:okra rabanete:radish refrigerante:carbonated repolho:cabbage ricota:ricotta
  rucula:arugula sal:salt salmao:salmon salsa:parsley salsicha:frankfurter sanduiche:sandwich
  sardinha:sardine seca:dried seco:dried semente:seed sobrecoxa:thigh soja:soy,soybean sopa:soup
  sorvete:ice suco:juice suina:pork tamara:date tangerina:tangerine tomate:tomato torrada:toast
  torta:pie trigo:wheat truta:trout uva:grape vagem:snap verde:green vermelho:red vinagre:vinegar
  vinho:wine vitela:veal
`;

/** Keys and values are stems. */
const GLOSSARY = new Map(
  ENTRIES.trim()
    .split(/\s+/)
    .map(entry => {
      const [portuguese = '', ...english] = entry.split(/[:,]/).map(stemWord);
      return [portuguese, english];
    }),
);
const PORTUGUESE_STEMS = [...GLOSSARY.keys()];

export function translateToEnglish(stem: string): string[] {
  return GLOSSARY.get(stem) ?? [];
}

export function translateToPortuguese(stem: string): string[] {
  return PORTUGUESE_STEMS.filter(portuguese => translateToEnglish(portuguese).includes(stem));
}

/** A whole word is not completed: `maçã` is an apple, not the start of `macaxeira`. */
export function listPortugueseCompletions(prefix: string): string[] {
  return GLOSSARY.has(prefix)
    ? [prefix]
    : PORTUGUESE_STEMS.filter(portuguese => portuguese.startsWith(prefix));
}

/** The glossary word of which `word` is an irregular plural, if any: `pao` for `paes`. */
export function listIrregularSingulars(word: string): string[] {
  const singular = word
    .replace(/[ao]es$/, 'ao')
    .replace(/ais$/, 'al')
    .replace(/ns$/, 'm');
  return singular !== word && GLOSSARY.has(singular) ? [singular] : [];
}
