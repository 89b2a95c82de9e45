/** Comma-separated phrases in English and Portuguese. Case, accents and plurals do not matter. */
interface AllergenGroup {
  /** How a patient's record names the group. */
  triggers: string;
  /** Phrases of food names that belong to the group. */
  foods: string;
  /** Phrases that contain one of `foods` without belonging to the group. */
  exceptions?: string;
}

const MILK: AllergenGroup = {
  triggers: `cow's milk, milk protein, milk, dairy, lactose, casein, CMPA, proteína do leite,
    leite de vaca, leite, laticínio, lácteo, caseína, APLV`,
  foods: `milk, dairy, lactose, cheese, yogurt, yoghurt, butter, buttermilk, cream, whey, casein,
    kefir, ghee, custard, milkshake, cheesecake, cheeseburger, eggnog, mozzarella, ricotta, cheddar,
    parmesan, latte, pizza, leite, láctea, lácteo, queijo, iogurte, manteiga, requeijão, coalhada,
    nata, chantilly, sorvete, pudim, muçarela, mussarela, ricota, parmesão, catupiry, brigadeiro`,
  exceptions: `coconut milk, coconut cream, almond milk, soy milk, rice milk, oat milk,
    peanut butter, almond butter, cashew butter, sesame butter, seed butter, cocoa butter,
    apple butter, fruit butter, butter bean, butter lettuce, cream of tartar, cream soda, non dairy,
    leite de coco, leite de amêndoa, leite de soja, leite de arroz, leite de aveia, coco leite,
    manteiga de amendoim, manteiga de cacau, couve manteiga, feijão manteiga`,
};

const EGG: AllergenGroup = {
  triggers: 'egg, albumin, ovo, albumina',
  foods: `egg, eggnog, omelet, omelette, mayonnaise, meringue, custard, quiche, souffle, ovo, gema,
    omelete, maionese, merengue, suspiro, quindim, albumina`,
};

const WHEAT_FOODS = `wheat, gluten, bread, pasta, spaghetti, macaroni, noodle, lasagna, couscous,
  bulgur, semolina, spelt, seitan, cracker, cookie, biscuit, cake, bagel, muffin, croissant, pizza,
  pancake, waffle, pretzel, pie, doughnut, sandwich, breaded, trigo, pão, pães, macarrão, lasanha,
  biscoito, bolacha, bolo, torrada, pastel, empada, coxinha, quibe, nhoque, milanesa, rosca,
  cuscuz marroquino, shoyu, soy sauce, molho de soja`;
const WHEAT_EXCEPTIONS = 'rice noodle, rice cake, pão de queijo, pasta de';

const WHEAT: AllergenGroup = {
  triggers: 'wheat, trigo',
  foods: WHEAT_FOODS,
  exceptions: WHEAT_EXCEPTIONS,
};

const GLUTEN: AllergenGroup = {
  triggers: 'gluten, celiac, coeliac, celíaco, celíaca',
  foods: `${WHEAT_FOODS}, barley, rye, malt, triticale, beer, oat, oatmeal, cevada, centeio, malte,
    cerveja, aveia`,
  exceptions: `${WHEAT_EXCEPTIONS}, root beer`,
};

const PEANUT: AllergenGroup = {
  triggers: 'peanut, groundnut, amendoim, amendoins',
  foods: 'peanut, groundnut, mixed nut, amendoim, paçoca, pé de moleque',
};

const TREE_NUT: AllergenGroup = {
  triggers: 'tree nut, nut, castanha, noz, oleaginosa',
  foods: `nut, almond, walnut, cashew, hazelnut, pecan, pistachio, macadamia, brazilnut, chestnut,
    marzipan, praline, peanut, castanha, noz, amêndoa, avelã, pistache, amendoim`,
  exceptions: 'water chestnut, noz moscada',
};

const SOY: AllergenGroup = {
  triggers: 'soy, soya, soybean, soja',
  foods: 'soy, soya, soybean, soymilk, tofu, tempeh, miso, edamame, natto, soja, shoyu, missô',
};

const FISH: AllergenGroup = {
  triggers: 'fish, peixe, pescado',
  foods: `fish, salmon, tuna, cod, sardine, anchovy, tilapia, trout, mackerel, herring, haddock,
    halibut, catfish, swordfish, surimi, peixe, pescada, pescadinha, salmão, atum, bacalhau,
    sardinha, anchova, truta, merluza, cação, corvina, pintado, lambari, manjuba, abadejo, tucunaré`,
  // Without its accents, the fish cação is spelled as cacao.
  exceptions: 'cacao solids, cacao nibs',
};

const SHELLFISH: AllergenGroup = {
  triggers: 'shellfish, crustacean, mollusk, mollusc, crustáceo, marisco, molusco',
  foods: `shellfish, crustacean, mollusk, shrimp, prawn, crab, lobster, crayfish, clam, mussel,
    oyster, scallop, squid, octopus, marisco, camarão, camarões, caranguejo, siri, lagosta,
    mexilhão, ostra, vieira, lula, polvo`,
  exceptions:
    'oyster mushroom, mushroom oyster, squash summer scallop, crab apple, includes oyster',
};

const SEAFOOD: AllergenGroup = {
  triggers: 'seafood, frutos do mar',
  foods: `seafood, frutos do mar, ${FISH.foods}, ${SHELLFISH.foods}`,
  exceptions: `${FISH.exceptions}, ${SHELLFISH.exceptions}`,
};

const SESAME: AllergenGroup = {
  triggers: 'sesame, gergelim',
  foods: 'sesame, tahini, hummus, gergelim, tahine, homus',
};

const PORK: AllergenGroup = {
  triggers: 'pork, carne de porco, carne suína, porco, suíno',
  foods: `pork, ham, bacon, lard, salami, pepperoni, porco, suíno, suína, presunto, toucinho, banha,
    salame, linguiça, pernil`,
};

const RED_MEAT: AllergenGroup = {
  triggers: 'red meat, carne vermelha',
  foods: `beef, veal, lamb, game meat, hamburger, cheeseburger, bovina, bovino, boi, bife, vitela,
    cordeiro, charque, hambúrguer, ${PORK.foods}`,
};

const VEGETARIAN: AllergenGroup = {
  triggers: 'vegetarian, vegetariano, vegetariana',
  foods: `chicken, turkey, duck, sausage, frankfurter, gelatin, carne, frango, galinha, peru, pato,
    salsicha, mortadela, gelatina, ${RED_MEAT.foods}, ${SEAFOOD.foods}`,
  exceptions: `carne de soja, ${SEAFOOD.exceptions}`,
};

const VEGAN: AllergenGroup = {
  triggers: 'vegan, vegano, vegana',
  foods: `honey, mel, ${VEGETARIAN.foods}, ${MILK.foods}, ${EGG.foods}`,
  exceptions: `${VEGETARIAN.exceptions}, ${MILK.exceptions}`,
};

export const ALLERGEN_GROUPS: readonly AllergenGroup[] = [
  MILK,
  EGG,
  WHEAT,
  GLUTEN,
  PEANUT,
  TREE_NUT,
  SOY,
  FISH,
  SHELLFISH,
  SEAFOOD,
  SESAME,
  PORK,
  RED_MEAT,
  VEGETARIAN,
  VEGAN,
];

/** Words of an allergy note that name no food. */
export const FILLER_WORDS = `allergy allergic intolerance intolerant sensitivity sensitive reaction
  restriction disease diet avoid dislike eat does not none known free low high mild severe the with
  without from has all any only food product protein raw cooked fresh dried whole red white green
  black brown sweet added but for alergia alérgico alérgica intolerância intolerante sensibilidade
  reação restrição doença dieta evita evitar gosta come não nenhum nenhuma conhecida sem com por
  para aos dos das leve grave alimento alimentar derivado proteína cru crua cozido cozida vermelho
  vermelha branco branca verde preto baixo pouco pele skin`;
