- id: econ-demand-card-01
  lessonId: econ-demand
  front: Ce arată cererea pentru un bun?
  back: Cantitățile pe care cumpărătorii vor și pot să le cumpere la diferite prețuri, într-o perioadă.
- id: econ-demand-card-02
  lessonId: econ-demand
  front: Ce spune legea cererii?
  back: Cantitatea cerută se modifică în sens opus prețului, dacă celelalte condiții nu se schimbă.
- id: econ-demand-card-03
  lessonId: econ-demand
  front: Ce factori deplasează curba cererii?
  back: Venitul, prețurile altor bunuri, preferințele, așteptările și numărul cumpărătorilor.
- id: econ-demand-card-04
  lessonId: econ-demand
  front: Ce sunt bunurile substituibile?
  back: Bunuri care satisfac aceeași nevoie. Scumpirea unuia mărește cererea pentru celălalt.
- id: econ-demand-card-05
  lessonId: econ-demand
  front: Ce este un bun inferior?
  back: Un bun a cărui cerere scade când venitul crește.
- id: econ-demand-card-06
  lessonId: econ-demand
  front: Care este formula elasticității cererii în funcție de preț?
  back: $K_{ec/p}=-\frac{\Delta\%Q}{\Delta\%P}$
- id: econ-demand-card-07
  lessonId: econ-demand
  front: Când este cererea elastică în funcție de preț?
  back: Când cantitatea cerută se modifică procentual mai mult decât prețul, deci coeficientul depășește 1.
- id: econ-demand-card-08
  lessonId: econ-demand
  front: Ce efect are o scumpire mică asupra încasărilor, dacă cererea este inelastică?
  back: Încasările cresc, deoarece cantitatea scade procentual mai puțin decât crește prețul.
- id: econ-demand-card-09
  lessonId: econ-demand
  front: Care este formula elasticității cererii în funcție de venit?
  back: $K_{ec/v}=\frac{\Delta\%Q}{\Delta\%V}$
