- id: psy-language-card-01
  lessonId: psy-language
  front: Prin ce diferă limba de limbaj?
  back: Limba este un sistem social de semne și reguli; limbajul este activitatea individuală de comunicare prin limbă.
- id: psy-language-card-02
  lessonId: psy-language
  front: Ce rol are conexiunea inversă în comunicare?
  back: Îi arată emițătorului cum a fost înțeles mesajul.
- id: psy-language-card-03
  lessonId: psy-language
  front: În ce constă funcția cognitivă a limbajului?
  back: Cuvintele ajută la formarea noțiunilor, la raționare și la fixarea cunoștințelor.
- id: psy-language-card-04
  lessonId: psy-language
  front: În ce constă funcția reglatorie a limbajului?
  back: În conducerea prin cuvinte a conduitei proprii sau a altora.
- id: psy-language-card-05
  lessonId: psy-language
  front: În ce constă funcția dialectică a limbajului?
  back: În formularea și rezolvarea contradicțiilor.
- id: psy-language-card-06
  lessonId: psy-language
  front: Care este forma fundamentală a limbajului, însușită prima?
  back: Limbajul oral.
- id: psy-language-card-07
  lessonId: psy-language
  front: Care este cea mai pretențioasă formă a limbajului?
  back: Limbajul scris, care trebuie să fie explicit, ordonat și corect.
- id: psy-language-card-08
  lessonId: psy-language
  front: Ce este limbajul intern?
  back: Vorbirea asonoră, prescurtată și rapidă, cu sine și pentru sine.
- id: psy-language-card-09
  lessonId: psy-language
  front: Ce cuprinde limbajul activ?
  back: Producerea mesajelor, adică vorbirea și scrierea.
