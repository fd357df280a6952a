- id: ro-comedy-card-01
  lessonId: ro-comedy
  front: Ce este comedia?
  back: Specia dramatică ce stârnește râsul prin personaje, situații și moravuri, cu un conflict derizoriu și final fericit.
- id: ro-comedy-card-02
  lessonId: ro-comedy
  front: Din ce contrast se naște cel mai des comicul?
  back: Din contrastul dintre aparență și esență.
- id: ro-comedy-card-03
  lessonId: ro-comedy
  front: Care sunt principalele tipuri de comic?
  back: De situație, de caracter, de moravuri, de limbaj și de nume.
- id: ro-comedy-card-04
  lessonId: ro-comedy
  front: Ce comedie de moravuri a lui Caragiale are premiera în 1884?
  back: „O scrisoare pierdută”.
- id: ro-comedy-card-05
  lessonId: ro-comedy
  front: Ce este ticul verbal?
  back: O formulă repetată mecanic, precum „Ai puțintică răbdare” a lui Trahanache.
- id: ro-comedy-card-06
  lessonId: ro-comedy
  front: Ce este truismul?
  back: Un adevăr banal și evident, rostit ca o descoperire.
- id: ro-comedy-card-07
  lessonId: ro-comedy
  front: Ce definește tipul demagogului?
  back: Își ascunde interesul personal sub vorbe mari și promisiuni, precum Cațavencu.
- id: ro-comedy-card-08
  lessonId: ro-comedy
  front: Cum ilustrează Dandanache comicul de nume?
  back: Numele trimite la „dandana”, adică încurcătură.
- id: ro-comedy-card-09
  lessonId: ro-comedy
  front: Ce ține de realism în comediile lui Caragiale?
  back: Critica societății contemporane și individualizarea personajelor prin limbaj și statut social.
- id: ro-drama-card-01
  lessonId: ro-drama
  front: Ce este drama?
  back: Specia dramatică având un conflict puternic și personaje complexe, în care se pot împleti gravul și comicul.
- id: ro-drama-card-02
  lessonId: ro-drama
  front: Ce este o parabolă dramatică?
  back: O piesă a cărei poveste simplă transmite un înțeles general despre existență.
- id: ro-drama-card-03
  lessonId: ro-drama
  front: Ce este solilocviul?
  back: Monologul unui personaj care vorbește cu sine însuși.
- id: ro-drama-card-04
  lessonId: ro-drama
  front: Ce lume înfățișează teatrul absurdului?
  back: O lume lipsită de sens, în care oamenii vorbesc fără să comunice.
- id: ro-drama-card-05
  lessonId: ro-drama
  front: Ce piesă din 1968 este subintitulată „tragedie în patru tablouri”?
  back: „Iona”, de Marin Sorescu.
- id: ro-drama-card-06
  lessonId: ro-drama
  front: Cum este conceput personajul în teatrul-parabolă?
  back: Ca un simbol al omului în general, nu ca un tip social.
- id: ro-drama-card-07
  lessonId: ro-drama
  front: Cum este decorul în teatrul modern?
  back: Sumar și convențional, cu obiecte care devin simboluri.
- id: ro-drama-card-08
  lessonId: ro-drama
  front: Ce forțe se înfruntă în conflictul interior al lui Iona?
  back: Nevoia de libertate și conștiința limitelor.
- id: ro-drama-card-09
  lessonId: ro-drama
  front: De ce era parabola folositoare dramaturgilor în timpul comunismului?
  back: Permitea aluzii la lipsa libertății, pe care cenzura nu le-ar fi acceptat spuse direct.
