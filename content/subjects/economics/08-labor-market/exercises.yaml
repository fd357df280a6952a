- id: econ-labor-market-01
  lessonId: econ-labor-market
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care situație exprimă cererea de muncă?
  answer: Un spital scoate la concurs zece posturi.
  distractors:
    - text: Un absolvent depune o cerere de angajare.
      feedback: Cine cere un loc de muncă oferă muncă.
    - text: Un șomer se înscrie la un curs de recalificare.
      feedback: Recalificarea schimbă oferta de muncă.
    - text: Un salariat vrea să lucreze mai multe ore.
      feedback: El își mărește oferta de muncă.
  explanation: Cererea de muncă vine de la angajatori și se exprimă prin locurile de muncă oferite.
- id: econ-labor-market-02
  lessonId: econ-labor-market
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: Cantitatea de bunuri și servicii care poate fi cumpărată cu salariul nominal se numește salariu {{1}}.
  blanks:
    - { kind: text, value: real }
  explanation: Salariul real exprimă puterea de cumpărare a salariului nominal.
- id: econ-labor-market-03
  lessonId: econ-labor-market
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cine este salarizat în acord?
  answer: Un culegător plătit pentru fiecare ladă umplută
  distractors:
    - text: Un paznic plătit pentru fiecare oră de pază
      feedback: Plata după timp este salarizare în regie.
    - text: Un contabil cu un salariu lunar fix, negociat
      feedback: „În acord” nu înseamnă negociat, ci plătit după rezultate.
    - text: Un acționar plătit din profitul anual
      feedback: Dividendul nu este salariu.
  explanation: În acord, plata depinde de numărul produselor sau al operațiilor realizate.
- id: econ-labor-market-04
  lessonId: econ-labor-market
  type: matching
  difficulty: 2
  points: 3
  prompt: Asociază fiecare formă de șomaj cu situația care o ilustrează.
  pairs:
    - { left: ciclic, right: o recesiune reduce angajările în toată economia }
    - { left: structural, right: foștii mineri nu au calificările cerute de noile firme }
    - { left: fricțional, right: o ingineră își caută câteva săptămâni un post mai bun }
  explanation: Formele se deosebesc după cauză, care poate fi criza, nepotrivirea calificărilor sau timpul necesar căutării.
- id: econ-labor-market-05
  lessonId: econ-labor-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Cererea de locuințe noi crește puternic. Ce se întâmplă pe piața muncii zidarilor, dacă celelalte condiții nu se schimbă?
  answer: Cererea de muncă și salariul de echilibru cresc.
  distractors:
    - text: Oferta de muncă sporește, iar salariul scade.
      feedback: Schimbarea pornește de la firme, deci deplasează cererea de muncă.
    - text: Cererea de muncă sporește, iar salariul scade.
      feedback: O cerere mai mare ridică prețul muncii.
    - text: Oferta de muncă scade, iar salariul crește.
      feedback: Numărul celor dispuși să lucreze nu s-a redus.
  explanation: Cererea de muncă este derivată. Pentru mai multe locuințe, firmele caută mai mulți zidari și oferă salarii mai mari.
- id: econ-labor-market-06
  lessonId: econ-labor-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Salariul nominal crește cu 32%, iar prețurile de consum cresc cu 10%. Cum se modifică salariul real?
  answer: Crește cu 20%.
  distractors:
    - text: Crește cu 22%.
      feedback: Ai scăzut procentele, în loc să împarți indicii.
    - text: Crește cu 45,2%.
      feedback: Ai înmulțit indicii, deși scumpirile reduc salariul real.
    - text: Crește cu 3,2%.
      feedback: Ai împărțit procentele, nu indicii.
  explanation: Indicele salariului real este $1{,}32:1{,}1=1{,}2$, adică 120%.
- id: econ-labor-market-07
  lessonId: econ-labor-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un oraș are 100.000 de locuitori, dintre care 40.000 sunt persoane ocupate, iar 10.000 sunt șomeri. Cât este rata șomajului?
  answer: 20%
  distractors:
    - text: 10%
      feedback: Ai raportat șomerii la întreaga populație.
    - text: 25%
      feedback: Populația activă îi cuprinde și pe șomeri, nu doar pe cei ocupați.
    - text: 60%
      feedback: Nu toți cei care nu lucrează sunt șomeri.
  explanation: Populația activă numără 50.000 de persoane, iar șomerii reprezintă o cincime din ea.
- id: econ-labor-market-08
  lessonId: econ-labor-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: După o mărire a salariului orar, o programatoare renunță la orele suplimentare, fiindcă acum câștigă destul. Ce ilustrează decizia ei?
  answer: Efectul de venit
  distractors:
    - text: Efectul de substituție
      feedback: Acesta ar îndemna-o să înlocuiască timpul liber cu muncă.
    - text: Șomajul fricțional
      feedback: Ea are în continuare un loc de muncă.
    - text: Scăderea cererii de muncă
      feedback: Decizia unui salariat privește oferta de muncă.
  explanation: Venitul mai mare îi permite să aleagă mai mult timp liber, fără să își reducă nivelul de trai.
- id: econ-labor-market-09
  lessonId: econ-labor-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce nu crește imediat numărul medicilor dintr-o țară când salariile lor se dublează?
  answer: Oferta de muncă specializată se formează în mulți ani.
  distractors:
    - text: Cererea de muncă nu depinde deloc de salariu.
      feedback: Numărul celor pregătiți să lucreze ține de ofertă, nu de cerere.
    - text: Munca este omogenă în toate profesiile.
      feedback: Dacă ar fi omogenă, oricine ar putea ocupa imediat postul.
    - text: Lucrătorii au o mobilitate perfectă.
      feedback: O mobilitate perfectă ar face adaptarea foarte rapidă.
  explanation: Calificarea cere timp, de aceea oferta de muncă este rigidă pe termen scurt.
- id: econ-labor-market-10
  lessonId: econ-labor-market
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: În care situație crește salariul real?
  answer: Salariul nominal scade cu 5%, iar prețurile scad cu 10%.
  distractors:
    - text: Salariul nominal crește cu 5%, iar prețurile cresc cu 10%.
      feedback: Prețurile cresc mai repede, deci puterea de cumpărare scade.
    - text: Salariul nominal scade cu 10%, iar prețurile scad cu 5%.
      feedback: Salariul scade mai mult decât prețurile.
    - text: Salariul nominal și prețurile cresc cu câte 10%.
      feedback: La indici egali, salariul real nu se schimbă.
  explanation: Salariul real crește când indicele salariului nominal, aici 95%, îl depășește pe cel al prețurilor, aici 90%.
- id: econ-labor-market-11
  lessonId: econ-labor-market
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: La salariul $S$, cererea de muncă este $900-10S$, iar oferta este $100+10S$ persoane. Ce dezechilibru produce un salariu minim de 50 u.m.?
  answer: Un exces de ofertă de 200 de persoane
  distractors:
    - text: Un exces de cerere de 200 de persoane
      feedback: Cei care caută de lucru formează oferta de muncă.
    - text: Un exces de ofertă de 100 de persoane
      feedback: Ai numărat locurile pierdute, dar nu și persoanele atrase de salariul mai mare.
    - text: Un exces de ofertă de 600 de persoane
      feedback: Dintre cele 600 de persoane, 400 găsesc de lucru.
  explanation: La 50 u.m., firmele cer 400 de lucrători, iar 600 de persoane vor să lucreze. Diferența este de 200.
- id: econ-labor-market-12
  lessonId: econ-labor-market
  type: structured
  difficulty: 3
  points: 9
  prompt: |-
    Salariul nominal este de 5.000 de lei. Prețurile de consum vor crește cu 20%, iar sindicatul vrea un salariu real cu 5% mai mare.

    1. Scrie relația dintre indici și explică notațiile.
    2. Determină sensul și procentul modificării necesare a salariului nominal.
    3. Calculează noul salariu nominal, în lei, care este rezultatul final.
  finalAnswer: { kind: number, value: '6300', unit: lei }
  rubric:
    - requirement: Scrie relația dintre indici și explică notațiile.
      maxPoints: 3
      levels:
        - { points: 3, description: 'Relație corectă, cu toate notațiile explicate.' }
        - { points: 1, description: Relație sau explicații incomplete. }
    - requirement: Arată că salariul nominal trebuie să fie cu 26% mai mare.
      maxPoints: 3
    - requirement: Obține 6.300 de lei.
      maxPoints: 3
  modelAnswer: |-
    1. $I_{SR}=\frac{I_{SN}}{I_P}\cdot100$, unde $I_{SR}$, $I_{SN}$ și $I_P$ sunt indicii salariului real, salariului nominal și prețurilor.
    2. Indicele salariului nominal este $1{,}05\cdot1{,}2=1{,}26$, adică 126%. Este necesară o creștere cu 26%.
    3. Noul salariu este $5\,000\cdot1{,}26=6\,300$ de lei.
  explanation: Indicii se înmulțesc. Adunând procentele, ai obține greșit o creștere de 25%.
