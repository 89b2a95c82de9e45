"""The words that the summary looks for. Matching ignores case, and `*` stands for any suffix."""

import re
from dataclasses import dataclass

from alecrim.auth.schemas import Language


@dataclass(frozen=True)
class Section:
    title: str
    keywords: re.Pattern[str]
    # Whether the keywords express an intention ("let's") rather than name a topic ("lunch").
    is_intent: bool = False


@dataclass(frozen=True)
class Lexicon:
    sections: tuple[Section, ...]
    other_section_title: str
    negations: re.Pattern[str]
    # The openings that identify a question in text without punctuation.
    question_openings: re.Pattern[str]
    conjunctions: frozenset[str]
    stop_words: frozenset[str]


def compile_terms(terms: str) -> re.Pattern[str]:
    """Compile a comma-separated list of words and phrases."""
    patterns = [re.escape(term.strip()).replace(r"\*", r"\w*") for term in terms.split(",")]
    return re.compile(rf"\b(?:{'|'.join(patterns)})\b", re.IGNORECASE)


def parse_words(words: str) -> frozenset[str]:
    return frozenset(words.split())


ENGLISH = Lexicon(
    sections=(
        Section(
            "Goals",
            compile_terms("""
                goal*, aim, objective*, target*, i want to, i'd like to, i would like to, i hope to,
                hoping to, trying to, want to lose, want to gain, lose weight, gain weight,
                build muscle, gain muscle"""),
            is_intent=True,
        ),
        Section(
            "Eating habits",
            compile_terms("""
                eat, eats, eating, ate, drink*, drank, diet*, food*, meal*, breakfast, lunch,
                dinner, supper, snack*, skip*, cook*, portion*, craving*, appetite, vegetarian,
                vegan, fruit*, vegetable*, salad*, meat, chicken, fish, egg*, rice, beans, bread,
                pasta, milk, dairy, cheese, sweets, chocolate, dessert*, salt*, water, coffee, soda,
                juice, alcohol, beer*, wine, protein, carb*, fiber, fibre, takeaway, takeout"""),
        ),
        Section(
            "Symptoms and history",
            compile_terms("""
                symptom*, history, diagnos*, surgery, allerg*, intoleran*, medication*, medicine*,
                pain*, ache*, headache*, migraine*, bloat*, constipat*, diarrh*, nause*, vomit*,
                heartburn, reflux, cramp*, dizz*, tired*, fatigue*, swelling, swollen, sleep*,
                insomnia, anxi*, depress*, stress*, diabet*, hypertension, thyroid, anemia,
                anaemia, celiac, coeliac, gastritis, disease*, pregnan*"""),
        ),
        Section(
            "Measurements",
            compile_terms("""
                weigh*, kilo*, kg, pounds, height, centimet*, cm, inches, waist, hip, hips,
                circumference, skinfold*, bmi, body fat, percent*, blood pressure, blood sugar*,
                glucose, cholesterol, triglyceride*, hemoglobin, haemoglobin, ferritin"""),
        ),
        Section(
            "Agreed next steps",
            compile_terms("""
                let's, let us, we will, we'll, i will, i'll, we're going to, we are going to,
                i'm going to, i am going to, i want you to, i'd like you to, you should, try to,
                recommend*, suggest*, prescrib*, agree*, follow up, come back, see you in,
                next visit, next appointment, next week, next month, from now on"""),
            is_intent=True,
        ),
    ),
    other_section_title="Other key points",
    negations=compile_terms("""
        no, not, nope, never, none, neither, nor, nothing, without, cannot, can't, don't, doesn't,
        didn't, isn't, aren't, wasn't, weren't, haven't, hasn't, won't, wouldn't, shouldn't,
        couldn't, hardly, rarely, avoid, stop, stopped, quit, deny, denies"""),
    question_openings=compile_terms("""
        any, do you, did you, are you, were you, have you, can you, would you, is there, is it,
        does it, how, what, what's, which, why, when do, when did, where do"""),
    conjunctions=parse_words("and but so because then"),
    stop_words=parse_words("""
        a about actually after again ah all alright also am an and any anything are as at back be
        because been before being bit but by bye can can't could did didn't do does doesn't doing
        don't for from get go going gonna good got great had has have having he hello her here hey
        hi him his hmm how huh i i'd i'll i'm i've if in into is isn't it it's just kind know let
        let's like little look lot maybe me mean mm more much my no not now of oh ok okay on one or
        our out over please pretty really right say see she should so some something sort sure
        tell than thank thanks that that's the their them then there there's these they they're
        thing things think this those to too uh um up us very wanna want was we we'll we're well
        were what what's when where which who why will with would yeah yep yes you you're
        you've your"""),
)

PORTUGUESE = Lexicon(
    sections=(
        Section(
            "Objetivos",
            compile_terms("""
                objetivo*, meta, metas, eu quero, eu queria, gostaria de, pretendo, quero perder,
                quero ganhar, emagrecer, perder peso, ganhar peso, ganhar massa, hipertrofia"""),
            is_intent=True,
        ),
        Section(
            "Hábitos alimentares",
            compile_terms("""
                comer, comendo, comi, comia, come, eu como, não como, bebo, beber, bebida*, dieta*,
                comida*, aliment*, refeiç*, café, almoç*, jant*, lanch*, ceia, pulo, belisc*,
                cozinh*, porç*, fome, apetite, vegetarian*, vegan*, fruta*, verdura*, legume*,
                salada*, carne*, frango, peixe*, ovo, ovos, arroz, feijão, pão, macarrão, leite,
                queijo*, doce*, chocolate*, açúcar, sal, fritura*, água, refrigerante*, suco*,
                álcool, cerveja*, vinho*, proteína*, carboidrato*, fibra*, marmita*"""),
        ),
        Section(
            "Sintomas e histórico",
            compile_terms("""
                sintoma*, histórico, diagnóstic*, cirurgia*, alergi*, alérgic*, intoler*,
                medicament*, remédio*, dor, dores, enxaqueca*, inchaço, inchad*, gases, intestino,
                constipação, prisão de ventre, diarreia, náusea*, enjoo*, vômito*, azia, refluxo,
                cólica*, tontura*, cansaço, cansad*, sono, insônia, ansi*, depress*, estress*,
                diabet*, hipertens*, tireoide, anemia, celíac*, gastrite, doença*, grávida"""),
        ),
        Section(
            "Medidas",
            compile_terms("""
                peso, pesando, pesa, pesei, quilo*, kg, altura, centímetro*, cm, cintura, quadril,
                circunferência*, dobra, dobras, imc, gordura corporal, por cento, percentual,
                pressão, glicemia, glicose, colesterol, triglic*, hemoglobina, ferritina"""),
        ),
        Section(
            "Próximos passos combinados",
            compile_terms("""
                vamos, a gente vai, vou, você vai, quero que você, você deve, tente, tenta,
                recomend*, sugiro, prescrev*, combinad*, combinamos, retorno, daqui a,
                próxima consulta, próxima semana, próximo mês, a partir de"""),
            is_intent=True,
        ),
    ),
    other_section_title="Outros pontos importantes",
    negations=compile_terms("""
        não, nunca, nem, nenhum, nenhuma, nada, jamais, sem, raramente, evito, evitar, evite,
        parei, parar, nega"""),
    question_openings=compile_terms("""
        algum, alguma, você tem, você teve, você sente, você sentiu, você costuma, você toma,
        você come, tem algum, tem alguma, como está, como foi, como é, como você, qual, quais,
        quanto, quantos, quantas, o que, por que"""),
    conjunctions=parse_words("e mas então porque aí"),
    stop_words=parse_words("""
        a acho agora ah aí ainda algum alguma ali ao aos aqui as assim até à às bem boa bom certo
        coisa com como da das de dela dele depois do dos e eh ela elas ele eles em então era essa
        esse esta estar estava este estou está eu é faz fazer foi gente hum isso isto já lá mais
        mas me mesmo meu meus minha minhas muito na nas no nos não né nós o obrigada obrigado oi
        olha olá ok onde os ou para pela pelo pode pois por porque pouco pra pro qual quando que
        quem sabe se sei ser seu seus sim sou sua suas são só também tchau te tem tenho ter tinha
        tipo tudo tá tô um uma umas uns vai vamos você vou"""),
)

LEXICONS: dict[Language, Lexicon] = {"en": ENGLISH, "pt-BR": PORTUGUESE}
