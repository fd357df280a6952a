- id: econ-money-market-01
  lessonId: econ-money-market
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce activitate îi revine numai băncii centrale?
  answer: Emiterea bancnotelor și a monedelor naționale
  distractors:
    - text: Acordarea de credite pentru locuințe
      feedback: Populația se împrumută de la băncile comerciale.
    - text: Atragerea depozitelor populației
      feedback: Aceasta este o activitate a băncilor comerciale.
    - text: Emiterea cardurilor de plată
      feedback: Cardurile sunt emise de băncile comerciale și de alte instituții de plată.
  explanation: Banca centrală este singura instituție care poate emite numerar.
- id: econ-money-market-02
  lessonId: econ-money-market
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare funcție a banilor cu situația care o ilustrează.
  pairs:
    - { left: mijloc de schimb, right: dai cinci lei și primești o pâine }
    - { left: măsură a valorii, right: compari prețurile din două cataloage }
    - { left: mijloc de economisire, right: păstrezi o sumă pentru anul viitor }
  explanation: Banii mijlocesc schimburile, exprimă valoarea bunurilor și păstrează puterea de cumpărare pentru mai târziu.
- id: econ-money-market-03
  lessonId: econ-money-market
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Sumele din conturile curente ale populației fac parte din masa monetară.
  answer: true
  explanation: Ele sunt bani scripturali, care alcătuiesc masa monetară împreună cu numerarul.
- id: econ-money-market-04
  lessonId: econ-money-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce dobândă simplă se plătește pentru un credit de 12.000 u.m., restituit integral după 4 luni, la o rată anuală de 9%?
  answer: 360 u.m.
  distractors:
    - text: 1.080 u.m.
      feedback: Aceasta este dobânda pentru un an întreg.
    - text: 4.320 u.m.
      feedback: Ai socotit 4 ani în loc de 4 luni.
    - text: 270 u.m.
      feedback: Patru luni sunt o treime de an, nu un sfert.
  explanation: Dobânda anuală este de 1.080 u.m., iar pentru o treime de an se plătesc 360 u.m.
- id: econ-money-market-05
  lessonId: econ-money-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Depui 10.000 u.m. pentru 2 ani, cu o rată anuală de 20% și capitalizare anuală. Cât este dobânda totală?
  answer: 4.400 u.m.
  distractors:
    - text: 4.000 u.m.
      feedback: Ai calculat dobânda simplă.
    - text: 14.400 u.m.
      feedback: Aceasta este suma finală, din care trebuie scăzut depozitul.
    - text: 2.400 u.m.
      feedback: Aceasta este numai dobânda anului al doilea.
  explanation: Suma finală este $10\,000\cdot1{,}2^2=14\,400$ u.m., deci dobânda este de 4.400 u.m.
- id: econ-money-market-06
  lessonId: econ-money-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce măsură a băncii centrale tinde să restrângă masa monetară?
  answer: Majorarea rezervelor minime obligatorii
  distractors:
    - text: Reducerea dobânzii de politică monetară
      feedback: Creditele mai ieftine sporesc masa monetară.
    - text: Cumpărarea de valută de pe piață
      feedback: Plătind valuta, banca centrală pune lei în circulație.
    - text: Acordarea de noi credite băncilor comerciale
      feedback: Băncile ar avea mai mulți bani de împrumutat.
  explanation: Cu rezerve obligatorii mai mari, băncile pot acorda mai puține credite.
- id: econ-money-market-07
  lessonId: econ-money-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: În ce situație tinde să crească rata dobânzii, dacă celelalte condiții nu se schimbă?
  answer: Firmele cer mai multe credite pentru investiții.
  distractors:
    - text: Populația depune mai multe economii la bănci.
      feedback: O ofertă mai mare de fonduri coboară rata dobânzii.
    - text: Riscul de nerambursare se reduce.
      feedback: La un risc mai mic, creditorii acceptă o dobândă mai mică.
    - text: Inflația așteptată se reduce.
      feedback: Creditorii cer atunci o compensație mai mică pentru scumpiri.
  explanation: Rata dobânzii este un preț. Ea urcă atunci când cererea de credite crește, iar oferta rămâne aceeași.
- id: econ-money-market-08
  lessonId: econ-money-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un depozit are o rată anuală a dobânzii de 5%, iar inflația anuală este de 8%. Cum evoluează într-un an puterea de cumpărare a sumei, cu tot cu dobândă?
  answer: Scade cu aproximativ 3%.
  distractors:
    - text: Crește cu aproximativ 5%.
      feedback: Aceasta este creșterea nominală, care ignoră scumpirile.
    - text: Crește cu aproximativ 3%.
      feedback: Inflația se scade din rata nominală, nu invers.
    - text: Scade cu aproximativ 8%.
      feedback: Dobânda compensează o parte din efectul inflației.
  explanation: Rata reală a dobânzii este de aproximativ $5\%-8\%=-3\%$.
- id: econ-money-market-09
  lessonId: econ-money-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Într-un an se vând 4.000 de bunuri, la un preț mediu de 30 u.m., iar masa monetară este de 20.000 u.m. Câte rotații face, în medie, o unitate monetară?
  answer: '6'
  distractors:
    - text: '5'
      feedback: Ai împărțit masa monetară la numărul bunurilor.
    - text: '0,2'
      feedback: Ai omis prețul din valoarea tranzacțiilor.
    - text: '150'
      feedback: Ai schimbat între ele masa monetară și cantitatea de bunuri.
  explanation: Tranzacțiile valorează 120.000 u.m., deci $V=120\,000:20\,000=6$.
- id: econ-money-market-10
  lessonId: econ-money-market
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Prețurile cresc cu 20%, cantitatea de bunuri vândute crește cu 25%, iar viteza de rotație a banilor scade cu 25%. Cum se modifică masa monetară necesară?
  answer: Crește cu 100%.
  distractors:
    - text: Crește cu 70%.
      feedback: Ai adunat procentele, în loc să lucrezi cu indici.
    - text: Crește cu 12,5%.
      feedback: Ai înmulțit cu indicele vitezei, în loc să împarți la el.
    - text: Crește cu 200%.
      feedback: Indicele este 200%, ceea ce înseamnă o creștere cu 100%.
  explanation: Indicele masei monetare este $1{,}2\cdot1{,}25:0{,}75=2$, deci ea se dublează.
- id: econ-money-market-11
  lessonId: econ-money-market
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un credit de 9.000 u.m. se restituie în trei tranșe de câte 3.000 u.m., la sfârșitul fiecărui an. Dobânda de 10% se plătește anual, la suma datorată în acel an. Cât este dobânda totală?
  answer: 1.800 u.m.
  distractors:
    - text: 2.700 u.m.
      feedback: Ai calculat în fiecare an dobânda la întregul credit.
    - text: 900 u.m.
      feedback: Aceasta este numai dobânda primului an.
    - text: 2.979 u.m.
      feedback: Ai capitalizat dobânda și ai ignorat tranșele restituite.
  explanation: Sumele datorate sunt 9.000, 6.000 și 3.000 u.m., deci dobânzile sunt $900+600+300=1\,800$ u.m.
- id: econ-money-market-12
  lessonId: econ-money-market
  type: structured
  difficulty: 3
  points: 9
  prompt: |-
    O bancă atrage depozite de 5.000 u.m., cu o rată anuală a dobânzii de 4%. Ea acordă pentru un an credite egale cu 90% din depozite, cu o rată de 12%. Cheltuielile anuale de funcționare sunt de 130 u.m.

    Scriind formulele și explicând notațiile, determină pentru un an:

    1. dobânda încasată;
    2. câștigul băncii;
    3. profitul înainte de impozitare, în u.m., care este rezultatul final.
  finalAnswer: { kind: number, value: '210', unit: u.m. }
  rubric:
    - requirement: Scrie formulele celor trei indicatori, pentru câte 1 punct.
      maxPoints: 3
    - requirement: Explică notațiile din fiecare formulă, pentru câte 1 punct.
      maxPoints: 3
    - requirement: Obține 540 u.m., 340 u.m. și 210 u.m., pentru câte 1 punct.
      maxPoints: 3
  modelAnswer: |-
    1. Dobânda pe un an este $D=C\cdot d'$, unde $C$ este suma, iar $d'$, rata dobânzii. Creditele sunt de 4.500 u.m., deci banca încasează $4\,500\cdot0{,}12=540$ u.m.
    2. Ea plătește $5\,000\cdot0{,}04=200$ u.m. Câștigul este dobânda încasată minus cea plătită, $540-200=340$ u.m.
    3. Profitul este câștigul minus cheltuielile de funcționare, $340-130=210$ u.m.
  explanation: Banca plătește dobândă pentru toate depozitele, dar încasează numai pentru suma dată cu împrumut.
- id: econ-capital-market-01
  lessonId: econ-capital-market
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce calitate are față de o firmă cel care îi cumpără obligațiunile?
  answer: Creditor
  distractors:
    - text: Coproprietar
      feedback: Coproprietar devine cel care cumpără acțiuni.
    - text: Debitor
      feedback: Debitor este emitentul, care a primit banii.
    - text: Broker
      feedback: Brokerul doar intermediază tranzacția.
  explanation: Obligațiunea este un titlu de credit. Deținătorul ei are de primit suma împrumutată și cupoanele.
- id: econ-capital-market-02
  lessonId: econ-capital-market
  type: fillInBlank
  difficulty: 1
  points: 3
  prompt: Cum se numește partea din profitul net al unei societăți care se plătește pentru fiecare acțiune?
  blanks:
    - { kind: text, value: dividend, alternatives: [dividendul, dividende, dividendele, dividend pe acțiune] }
  explanation: Dividendul este un venit variabil, care depinde de profit și de hotărârea adunării generale a acționarilor.
- id: econ-capital-market-03
  lessonId: econ-capital-market
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare termen al pieței capitalurilor cu sensul său.
  pairs:
    - { left: curs, right: prețul de piață al unui titlu }
    - { left: cupon, right: dobânda adusă de o obligațiune }
    - { left: scadență, right: data la care trebuie făcută plata }
    - { left: lichiditate, right: ușurința transformării în bani }
  explanation: Cursul se formează pe piață, pe când cuponul și scadența sunt stabilite la emisiune. Lichiditatea este asigurată de bursă.
- id: econ-capital-market-04
  lessonId: econ-capital-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care operațiune are loc pe piața primară a capitalurilor?
  answer: O primărie vinde investitorilor obligațiuni abia emise.
  distractors:
    - text: Un investitor cumpără pentru prima oară acțiuni de la un altul.
      feedback: Contează ca titlul să fie nou, nu ca investitorul să fie începător.
    - text: Un fond revinde obligațiuni înainte de scadență.
      feedback: Revânzarea are loc pe piața secundară.
    - text: O firmă ia un credit bancar pe trei luni.
      feedback: Creditul pe termen scurt ține de piața monetară.
  explanation: Pe piața primară se vând titluri noi, iar banii ajung la emitent.
- id: econ-capital-market-05
  lessonId: econ-capital-market
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: De fiecare dată când acțiunile unei societăți sunt revândute la bursă, societatea încasează prețul lor.
  answer: false
  explanation: Pe piața secundară, banii ajung la investitorul care vinde. Emitentul se finanțează pe piața primară.
- id: econ-capital-market-06
  lessonId: econ-capital-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O societate încheie anul fără profit, dar își poate plăti datoriile. Ce venituri este obligată să le plătească deținătorilor de titluri?
  answer: Cupoane, dar nu și dividende
  distractors:
    - text: Dividende, dar nu și cupoane
      feedback: Dividendele sunt cele care depind de profit.
    - text: Atât cupoane, cât și dividende
      feedback: Acțiunile obișnuite nu garantează un venit.
    - text: Nici cupoane, nici dividende
      feedback: Cuponul este o datorie, indiferent de profit.
  explanation: Obligatarii sunt creditori și au dreptul la cupon. Acționarii suportă riscul afacerii.
- id: econ-capital-market-07
  lessonId: econ-capital-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O obligațiune cu valoarea nominală de 500 u.m. și rata cuponului de 8% este cumpărată cu 400 u.m. Cât este cuponul anual?
  answer: 40 u.m.
  distractors:
    - text: 32 u.m.
      feedback: Ai aplicat rata la curs, nu la valoarea nominală.
    - text: 100 u.m.
      feedback: Aceasta este diferența dintre valoarea nominală și curs.
    - text: 8 u.m.
      feedback: Rata cuponului este un procent, nu o sumă.
  explanation: Cuponul se calculează la valoarea nominală, $500\cdot0{,}08=40$ u.m.
- id: econ-capital-market-08
  lessonId: econ-capital-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O acțiune cu valoarea nominală de 20 u.m. este cumpărată cu 80 u.m. și aduce un dividend anual de 4 u.m. Cât este randamentul plasamentului, la un curs neschimbat?
  answer: 5%
  distractors:
    - text: 20%
      feedback: Ai raportat dividendul la valoarea nominală.
    - text: 25%
      feedback: Ai raportat valoarea nominală la curs.
    - text: 4%
      feedback: Dividendul de 4 u.m. trebuie raportat la prețul plătit.
  explanation: Randamentul este venitul împărțit la suma investită, $4:80=0{,}05$, adică 5%.
- id: econ-capital-market-09
  lessonId: econ-capital-market
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce tinde să ridice cursul acțiunilor unei firme, dacă celelalte condiții nu se schimbă?
  answer: Anunțarea unor profituri mai mari decât cele așteptate
  distractors:
    - text: Creșterea dobânzilor la depozitele bancare
      feedback: Depozitele devin mai atrăgătoare, iar cererea de acțiuni scade.
    - text: Scoaterea la vânzare a unui pachet mare de acțiuni
      feedback: O ofertă mai mare coboară cursul.
    - text: Sporirea nesiguranței din economie
      feedback: Riscul mai mare îi îndepărtează pe cumpărători.
  explanation: Perspectiva unor dividende mai mari sporește cererea pentru acțiunile firmei.
- id: econ-capital-market-10
  lessonId: econ-capital-market
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Se încheie un contract la termen pentru 300 de acțiuni, la cursul de 40 u.m. La scadență, cursul este de 45 u.m. Cine câștigă și cât?
  answer: Cumpărătorul, 1.500 u.m.
  distractors:
    - text: Vânzătorul, 1.500 u.m.
      feedback: Vânzătorul predă cu 40 u.m. titluri care valorează 45, deci pierde.
    - text: Cumpărătorul, 13.500 u.m.
      feedback: Aceasta este valoarea titlurilor, din care trebuie scăzut prețul plătit.
    - text: Vânzătorul, 12.000 u.m.
      feedback: Aceasta este suma încasată, nu un câștig.
  explanation: Cumpărătorul plătește 40 u.m. și poate revinde cu 45, deci câștigă $300\cdot5=1\,500$ u.m.
- id: econ-capital-market-11
  lessonId: econ-capital-market
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Rata dobânzii de pe piață scade de la 10% la 8%. Cum evoluează cursul unei obligațiuni cu cupon fix și fără scadență?
  answer: Crește cu 25%.
  distractors:
    - text: Scade cu 20%.
      feedback: Cursul se modifică în sens opus ratei dobânzii.
    - text: Crește cu 2%.
      feedback: Cele două puncte procentuale sunt modificarea ratei, nu a cursului.
    - text: Crește cu 20%.
      feedback: Cu 20% scade rata, iar cursul este invers proporțional cu ea.
  explanation: Cursul este cuponul împărțit la rata dobânzii, deci se înmulțește cu $10:8=1{,}25$.
- id: econ-capital-market-12
  lessonId: econ-capital-market
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O societate cu 10.000 de acțiuni are un profit net de 200.000 u.m. Reinvestește 60% din el și distribuie restul. Ce sumă îi revine, înainte de impozitul pe dividende, unui acționar cu 50 de acțiuni?
  answer: 400 u.m.
  distractors:
    - text: 600 u.m.
      feedback: Ai împărțit partea reinvestită, nu pe cea distribuită.
    - text: 1.000 u.m.
      feedback: Ai presupus că se distribuie tot profitul.
    - text: 8 u.m.
      feedback: Acesta este dividendul pentru o singură acțiune.
  explanation: Se distribuie 80.000 u.m., adică 8 u.m. pe acțiune. Pentru 50 de acțiuni se cuvin 400 u.m.
