- id: chem-gases-card-01
  lessonId: chem-gases
  front: Ce înseamnă „condiții normale” într-o problemă de chimie?
  back: 0 °C (273 K) și 1 atm.
- id: chem-gases-card-02
  lessonId: chem-gases
  front: Cum transformi în moli litrii de gaz măsurați în condiții normale?
  back: Împarți la volumul molar, 22,4 L/mol.
- id: chem-gases-card-03
  lessonId: chem-gases
  front: Ce spune legea lui Avogadro despre volume egale de gaze?
  back: La aceeași temperatură și presiune, conțin același număr de molecule.
- id: chem-gases-card-04
  lessonId: chem-gases
  front: Cum afli molii unui gaz din presiune, volum și temperatură?
  back: $n=\frac{pV}{RT}$
- id: chem-gases-card-05
  lessonId: chem-gases
  front: În ce unități exprimi presiunea, volumul și temperatura când folosești $R=0{,}082$?
  back: În atmosfere, litri și kelvini.
- id: chem-gases-card-06
  lessonId: chem-gases
  front: Cum afli densitatea unui gaz în condiții normale din masa molară?
  back: $\rho=M/22{,}4$, în g/L.
- id: chem-gases-card-07
  lessonId: chem-gases
  front: Cum calculezi densitatea relativă a unui gaz față de aer?
  back: $d=M/28{,}9$
- id: chem-gases-card-08
  lessonId: chem-gases
  front: Cu ce sunt egale procentele de volum ale unui amestec de gaze ideale?
  back: Cu procentele molare.
- id: chem-gases-card-09
  lessonId: chem-gases
  front: Cum afli masa molară medie a unui amestec gazos?
  back: Împarți masa totală la numărul total de moli.
- id: chem-stoichiometry-card-01
  lessonId: chem-stoichiometry
  front: Ce raport arată coeficienții unei ecuații chimice?
  back: Raportul molar dintre substanțe.
- id: chem-stoichiometry-card-02
  lessonId: chem-stoichiometry
  front: Cum calculezi puritatea procentuală a unei probe?
  back: Împarți masa substanței pure la masa probei și înmulțești cu 100.
- id: chem-stoichiometry-card-03
  lessonId: chem-stoichiometry
  front: Cum calculezi randamentul procentual al unei reacții?
  back: Împarți cantitatea practică de produs la cea teoretică și înmulțești cu 100.
- id: chem-stoichiometry-card-04
  lessonId: chem-stoichiometry
  front: Cum recunoști reactantul limitativ?
  back: Are cel mai mic raport dintre numărul de moli și coeficient.
- id: chem-stoichiometry-card-05
  lessonId: chem-stoichiometry
  front: Ce spune legea conservării masei?
  back: Masa reactanților consumați este egală cu masa produșilor.
- id: chem-stoichiometry-card-06
  lessonId: chem-stoichiometry
  front: Cum folosești randamentul când cauți reactantul necesar?
  back: Împarți cantitatea calculată din ecuație la fracția de randament.
- id: chem-stoichiometry-card-07
  lessonId: chem-stoichiometry
  front: La ce se raportează excesul procentual al unui reactant?
  back: La cantitatea necesară conform ecuației.
- id: chem-stoichiometry-card-08
  lessonId: chem-stoichiometry
  front: Cum treci de la raportul atomic la raportul masic?
  back: Înmulțești fiecare indice cu masa atomică a elementului.
- id: chem-stoichiometry-card-09
  lessonId: chem-stoichiometry
  front: Ce este cantitatea teoretică de produs?
  back: Cea care ar rezulta prin transformarea completă a reactantului limitativ.
