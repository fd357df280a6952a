- id: ro-language-origins-card-01
  lessonId: ro-language-origins
  front: Ce a moștenit româna din latina populară?
  back: Structura gramaticală și cea mai mare parte a vocabularului de bază.
- id: ro-language-origins-card-02
  lessonId: ro-language-origins
  front: Din ce componentă a limbii române fac parte „brad”, „mânz” și „viezure”?
  back: Din substratul traco-dac.
- id: ro-language-origins-card-03
  lessonId: ro-language-origins
  front: Care sunt cele patru dialecte ale limbii române?
  back: Dacoromân, aromân, meglenoromân și istroromân.
- id: ro-language-origins-card-04
  lessonId: ro-language-origins
  front: Care este cel mai vechi text românesc păstrat care poate fi datat sigur?
  back: Scrisoarea lui Neacșu din Câmpulung, din 1521.
- id: ro-language-origins-card-05
  lessonId: ro-language-origins
  front: Când și unde este tipărită prima Biblie integrală în limba română?
  back: În 1688, la București.
- id: ro-language-origins-card-06
  lessonId: ro-language-origins
  front: Ce este reromanizarea limbii române?
  back: Înnoirea vocabularului, mai ales în secolul al XIX-lea, prin împrumuturi din franceză, italiană și latina savantă.
- id: ro-language-origins-card-07
  lessonId: ro-language-origins
  front: Ce este dacismul?
  back: Interesul pentru moștenirea și mitologia dacilor, afirmat începând cu romantismul.
- id: ro-language-origins-card-08
  lessonId: ro-language-origins
  front: Cine erau bonjuriștii?
  back: Tinerii întorși de la studii din Apus, în prima jumătate a secolului al XIX-lea, cu moda și ideile occidentale.
- id: ro-language-origins-card-09
  lessonId: ro-language-origins
  front: Ce este balcanismul literar?
  back: Valorificarea artistică a moștenirii orientale, ca la Anton Pann, Mateiu Caragiale și Ion Barbu.
- id: ro-humanism-enlightenment-card-01
  lessonId: ro-humanism-enlightenment
  front: Ce este umanismul, ca mișcare culturală?
  back: Mișcarea Renașterii care așază în centru omul, demnitatea și rațiunea lui și ia drept model Antichitatea.
- id: ro-humanism-enlightenment-card-02
  lessonId: ro-humanism-enlightenment
  front: Cine sunt cei trei mari cronicari moldoveni?
  back: Grigore Ureche, Miron Costin și Ion Neculce.
- id: ro-humanism-enlightenment-card-03
  lessonId: ro-humanism-enlightenment
  front: Ce este un letopiseț?
  back: O cronică, adică o scriere care înfățișează evenimentele în ordinea anilor și a domniilor.
- id: ro-humanism-enlightenment-card-04
  lessonId: ro-humanism-enlightenment
  front: Ce motiv literar dezvoltă Miron Costin în poemul „Viața lumii”?
  back: Soarta schimbătoare, *fortuna labilis*.
- id: ro-humanism-enlightenment-card-05
  lessonId: ro-humanism-enlightenment
  front: Ce este „O samă de cuvinte”?
  back: Culegerea de legende istorice așezată de Ion Neculce înaintea letopisețului său.
- id: ro-humanism-enlightenment-card-06
  lessonId: ro-humanism-enlightenment
  front: În ce scriere înfățișează Dimitrie Cantemir luptele pentru tron printr-o alegorie cu animale?
  back: În „Istoria ieroglifică”.
- id: ro-humanism-enlightenment-card-07
  lessonId: ro-humanism-enlightenment
  front: Ce valori susține iluminismul?
  back: Rațiunea, toleranța, egalitatea naturală a oamenilor și emanciparea prin educație.
- id: ro-humanism-enlightenment-card-08
  lessonId: ro-humanism-enlightenment
  front: De ce are iluminismul Școlii Ardelene caracter național?
  back: Folosește originea latină și continuitatea ca argumente pentru drepturile românilor din Transilvania.
- id: ro-humanism-enlightenment-card-09
  lessonId: ro-humanism-enlightenment
  front: Care este principala operă literară a Școlii Ardelene?
  back: Epopeea eroicomică „Țiganiada”, de Ion Budai-Deleanu.
