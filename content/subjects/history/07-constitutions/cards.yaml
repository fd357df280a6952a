- id: hist-constitutions-card-01
  lessonId: hist-constitutions
  front: În ce ani au fost adoptate constituțiile României?
  back: 1866, 1923, 1938, 1948, 1952, 1965 și 1991.

- id: hist-constitutions-card-02
  lessonId: hist-constitutions
  front: Care sunt principiile Constituției din 1866?
  back: Suveranitatea națională, separarea puterilor, guvernarea reprezentativă, responsabilitatea ministerială și monarhia ereditară.

- id: hist-constitutions-card-03
  lessonId: hist-constitutions
  front: Ce prevedea inițial articolul 7 al Constituției din 1866?
  back: Numai străinii creștini puteau obține cetățenia. A fost modificat în 1879.

- id: hist-constitutions-card-04
  lessonId: hist-constitutions
  front: Cum definea statul Constituția din 1923?
  back: Ca stat național unitar și indivizibil.

- id: hist-constitutions-card-05
  lessonId: hist-constitutions
  front: Ce regim a instaurat Constituția din 1938?
  back: Monarhia autoritară a lui Carol al II-lea.

- id: hist-constitutions-card-06
  lessonId: hist-constitutions
  front: Care era, formal, organul suprem al puterii în România comunistă?
  back: Marea Adunare Națională.

- id: hist-constitutions-card-07
  lessonId: hist-constitutions
  front: Ce nume a dat statului Constituția din 1965?
  back: Republica Socialistă România.

- id: hist-constitutions-card-08
  lessonId: hist-constitutions
  front: Cum a fost aprobată Constituția din 1991?
  back: Prin referendum, la 8 decembrie 1991, după votul Adunării Constituante.

- id: hist-constitutions-card-09
  lessonId: hist-constitutions
  front: Ce însemna dreptul de veto absolut al monarhului?
  back: Putea refuza definitiv sancționarea unei legi votate de Parlament.
