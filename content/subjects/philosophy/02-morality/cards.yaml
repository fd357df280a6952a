- id: philo-moral-theories-card-01
  lessonId: philo-moral-theories
  front: Prin ce se deosebește etica de morală?
  back: Morala cuprinde normele despre bine și rău. Etica este studiul lor filosofic.
- id: philo-moral-theories-card-02
  lessonId: philo-moral-theories
  front: Ce este o teorie morală teleologică?
  back: O teorie care judecă faptele după scopul sau consecințele lor, precum eudemonismul, hedonismul și utilitarismul.
- id: philo-moral-theories-card-03
  lessonId: philo-moral-theories
  front: Cum definește Aristotel fericirea?
  back: Ca activitate a sufletului conformă cu virtutea, de-a lungul unei vieți întregi.
- id: philo-moral-theories-card-04
  lessonId: philo-moral-theories
  front: Ce două feluri de virtuți deosebește Aristotel?
  back: Virtuți dianoetice (intelectuale), dobândite prin învățătură, și etice (morale), dobândite prin obișnuință.
- id: philo-moral-theories-card-05
  lessonId: philo-moral-theories
  front: Ce înțelege Epicur prin plăcere?
  back: Absența durerii din trup și a tulburării din suflet.
- id: philo-moral-theories-card-06
  lessonId: philo-moral-theories
  front: Ce spune principiul utilității al lui Mill?
  back: O faptă este corectă în măsura în care sporește fericirea tuturor celor afectați.
- id: philo-moral-theories-card-07
  lessonId: philo-moral-theories
  front: Când are o faptă valoare morală, după Kant?
  back: Când este făcută din datorie, adică din respect pentru legea morală.
- id: philo-moral-theories-card-08
  lessonId: philo-moral-theories
  front: Ce cere imperativul categoric în formularea universalizării?
  back: Să urmezi numai maxime despre care poți voi să devină legi universale.
- id: philo-moral-theories-card-09
  lessonId: philo-moral-theories
  front: Ce cere imperativul categoric în formularea umanității?
  back: Să tratezi orice persoană întotdeauna și ca scop, niciodată doar ca mijloc.
- id: philo-applied-ethics-card-01
  lessonId: philo-applied-ethics
  front: Ce studiază etica aplicată?
  back: Probleme morale concrete și controversate, precum eutanasia, avortul sau tratamentul animalelor.
- id: philo-applied-ethics-card-02
  lessonId: philo-applied-ethics
  front: Ce este o dilemă morală?
  back: Situația în care nu poți îndeplini o obligație morală fără să încalci alta.
- id: philo-applied-ethics-card-03
  lessonId: philo-applied-ethics
  front: Cu ce se ocupă bioetica?
  back: Cu problemele morale ridicate de medicină și de științele vieții.
- id: philo-applied-ethics-card-04
  lessonId: philo-applied-ethics
  front: Care sunt formele eutanasiei după consimțământ?
  back: Voluntară (cerută de bolnav), nonvoluntară (el nu se poate exprima) și involuntară (ar putea decide, dar nu este întrebat ori se opune).
- id: philo-applied-ethics-card-05
  lessonId: philo-applied-ethics
  front: Ce afirmă principiul sacralității vieții?
  back: Viața umană are valoare în sine, indiferent de calitatea ei, și nu trebuie curmată intenționat.
- id: philo-applied-ethics-card-06
  lessonId: philo-applied-ethics
  front: Ce distincție morală contestă James Rachels?
  back: Pe aceea dintre a omorî și a lăsa să moară, când intenția și rezultatul sunt aceleași.
- id: philo-applied-ethics-card-07
  lessonId: philo-applied-ethics
  front: Ce este consimțământul informat al pacientului?
  back: Acordul liber pentru o intervenție, dat după înțelegerea riscurilor și a alternativelor.
- id: philo-applied-ethics-card-08
  lessonId: philo-applied-ethics
  front: Ce este speciismul, criticat de Peter Singer?
  back: Desconsiderarea intereselor unei ființe doar pentru că aparține altei specii.
- id: philo-applied-ethics-card-09
  lessonId: philo-applied-ethics
  front: Ce se confruntă în dezbaterea morală despre avort?
  back: Dreptul la viață atribuit fătului și dreptul femeii de a decide asupra propriului corp.
- id: philo-applied-ethics-card-10
  lessonId: philo-applied-ethics
  front: Ce două condiții îndeplinește o problemă de etică aplicată?
  back: Este controversată și are un caracter moral explicit.
- id: philo-applied-ethics-card-11
  lessonId: philo-applied-ethics
  front: Prin ce diferă sinuciderea asistată de eutanasia activă?
  back: În prima, gestul final îi aparține bolnavului. În a doua, îi aparține altei persoane.
