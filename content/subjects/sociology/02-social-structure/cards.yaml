- id: soc-status-role-card-01
  lessonId: soc-status-role
  front: Ce este statusul social?
  back: Poziția unei persoane într-un grup sau în societate, cu drepturile și îndatoririle ei.
- id: soc-status-role-card-02
  lessonId: soc-status-role
  front: Ce legătură există între status și rol?
  back: Rolul este aspectul dinamic al statusului, adică conduita așteptată de la cel care ocupă poziția.
- id: soc-status-role-card-03
  lessonId: soc-status-role
  front: Prin ce diferă statusul atribuit de cel dobândit?
  back: Cel atribuit îți revine fără să îl alegi; cel dobândit rezultă din alegeri și fapte proprii.
- id: soc-status-role-card-04
  lessonId: soc-status-role
  front: Ce este setul de roluri?
  back: Totalitatea rolurilor legate de un singur status.
- id: soc-status-role-card-05
  lessonId: soc-status-role
  front: Ce este conflictul interrol?
  back: Ciocnirea cerințelor unor roluri legate de statusuri diferite ale aceleiași persoane.
- id: soc-status-role-card-06
  lessonId: soc-status-role
  front: Ce este conflictul intrarol?
  back: Ciocnirea unor așteptări opuse, legate de același status.
- id: soc-status-role-card-07
  lessonId: soc-status-role
  front: Ce este incongruența de status?
  back: Nepotrivirea pozițiilor unei persoane pe ierarhii diferite, de exemplu studii înalte și venit mic.
- id: soc-status-role-card-08
  lessonId: soc-status-role
  front: Care sunt cele trei criterii principale ale stratificării sociale?
  back: Averea, puterea și prestigiul.
- id: soc-status-role-card-09
  lessonId: soc-status-role
  front: Ce este mobilitatea intergenerațională?
  back: Schimbarea poziției sociale a copiilor față de cea a părinților.
- id: soc-relations-card-01
  lessonId: soc-relations
  front: Ce sunt relațiile sociale?
  back: Legături relativ durabile între persoane sau grupuri, bazate pe interacțiune și reglementate de norme.
- id: soc-relations-card-02
  lessonId: soc-relations
  front: Ce este acțiunea socială, la Max Weber?
  back: O conduită cu sens pentru autorul ei, orientată după comportamentul altora.
- id: soc-relations-card-03
  lessonId: soc-relations
  front: Ce sunt relațiile sociale formale?
  back: Relații stabilite prin legi, contracte sau regulamente.
- id: soc-relations-card-04
  lessonId: soc-relations
  front: Ce este cooperarea, ca relație socială?
  back: Unirea eforturilor pentru un scop comun.
- id: soc-relations-card-05
  lessonId: soc-relations
  front: Prin ce diferă competiția de conflict?
  back: În competiție îl întreci pe celălalt după reguli; în conflict încerci să îl blochezi sau să îl înlături.
- id: soc-relations-card-06
  lessonId: soc-relations
  front: Ce este asimilarea unui grup?
  back: Preluarea culturii altui grup, până la pierderea trăsăturilor proprii.
- id: soc-relations-card-07
  lessonId: soc-relations
  front: Ce este segregarea socială?
  back: Separarea grupurilor în spații sau instituții diferite.
- id: soc-relations-card-08
  lessonId: soc-relations
  front: Prin ce diferă valorile sociale de norme?
  back: Valorile arată ce este de dorit; normele sunt regulile de conduită care decurg din ele.
- id: soc-relations-card-09
  lessonId: soc-relations
  front: Ce este controlul social?
  back: Ansamblul mijloacelor, formale și informale, prin care societatea asigură respectarea normelor.
- id: soc-groups-card-01
  lessonId: soc-groups
  front: Ce trăsături definesc un grup social?
  back: Interacțiunea stabilă, scopurile și normele comune, structura de statusuri și roluri, conștiința apartenenței.
- id: soc-groups-card-02
  lessonId: soc-groups
  front: Ce este un agregat social?
  back: O mulțime de oameni aflați întâmplător în același loc.
- id: soc-groups-card-03
  lessonId: soc-groups
  front: Ce este grupul primar?
  back: Un grup mic, cu relații directe, afective și durabile, precum familia.
- id: soc-groups-card-04
  lessonId: soc-groups
  front: Ce este grupul secundar?
  back: Un grup organizat pentru un scop practic, cu relații impersonale.
- id: soc-groups-card-05
  lessonId: soc-groups
  front: Ce este grupul de referință?
  back: Grupul cu care te compari și ale cărui valori le iei drept model.
- id: soc-groups-card-06
  lessonId: soc-groups
  front: Ce definește grupul mic?
  back: Fiecare membru poate comunica direct, față în față, cu toți ceilalți.
- id: soc-groups-card-07
  lessonId: soc-groups
  front: Ce este coeziunea unui grup?
  back: Forța legăturilor care îi țin pe membri împreună.
- id: soc-groups-card-08
  lessonId: soc-groups
  front: Ce stiluri de conducere a comparat Kurt Lewin?
  back: Autoritar, democratic și permisiv (laissez-faire).
- id: soc-groups-card-09
  lessonId: soc-groups
  front: Ce măsoară testul sociometric?
  back: Atracțiile și respingerile dintre membrii unui grup mic.
- id: soc-status-role-card-10
  lessonId: soc-status-role
  front: Ce sunt indicatorii de status?
  back: Caracteristici după care se recunoaște poziția socială, precum ocupația, studiile, venitul și funcția.
- id: soc-status-role-card-11
  lessonId: soc-status-role
  front: Ce este un simbol de status?
  back: Un semn care face vizibilă poziția cuiva, precum uniforma, titlul sau locuința.
- id: soc-status-role-card-12
  lessonId: soc-status-role
  front: Ce este conflictul interstatus?
  back: Ciocnirea dintre cerințele unor statusuri diferite ale aceleiași persoane, de exemplu cel profesional și cel de părinte.
