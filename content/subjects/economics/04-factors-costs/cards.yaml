- id: econ-production-factors-card-01
  lessonId: econ-production-factors
  front: Când devine o resursă factor de producție?
  back: Când este atrasă și folosită în activitatea economică.
- id: econ-production-factors-card-02
  lessonId: econ-production-factors
  front: Care sunt factorii de producție tradiționali?
  back: Munca și natura (primari) și capitalul (derivat).
- id: econ-production-factors-card-03
  lessonId: econ-production-factors
  front: Ce este capitalul fix?
  back: Partea capitalului tehnic care participă la mai multe cicluri de producție și se consumă treptat.
- id: econ-production-factors-card-04
  lessonId: econ-production-factors
  front: Ce este capitalul circulant?
  back: Partea capitalului tehnic consumată integral într-un singur ciclu de producție.
- id: econ-production-factors-card-05
  lessonId: econ-production-factors
  front: Care este cauza principală a uzurii morale?
  back: Progresul tehnic, prin care apar utilaje mai performante sau mai ieftine.
- id: econ-production-factors-card-06
  lessonId: econ-production-factors
  front: Cum calculezi amortizarea anuală?
  back: Împarți valoarea capitalului fix la durata de funcționare, $A=\frac{K_f}{T}$.
- id: econ-production-factors-card-07
  lessonId: econ-production-factors
  front: Din ce este format capitalul tehnic consumat?
  back: Din amortizarea capitalului fix și din capitalul circulant consumat.
- id: econ-production-factors-card-08
  lessonId: econ-production-factors
  front: Din ce este formată investiția brută?
  back: Din investiția netă și amortizare.
- id: econ-production-factors-card-09
  lessonId: econ-production-factors
  front: Ce este substituirea factorilor de producție?
  back: Înlocuirea unei cantități dintr-un factor cu o cantitate din altul, la aceeași producție.
- id: econ-costs-card-01
  lessonId: econ-costs
  front: Ce este costul de producție?
  back: Expresia în bani a consumului de factori pentru obținerea și vânzarea bunurilor.
- id: econ-costs-card-02
  lessonId: econ-costs
  front: Ce este costul fix?
  back: Costul care, pe termen scurt, nu depinde de volumul producției, precum chiria.
- id: econ-costs-card-03
  lessonId: econ-costs
  front: Ce este costul variabil?
  back: Costul care se modifică în același sens cu producția, precum cheltuiala cu materiile prime.
- id: econ-costs-card-04
  lessonId: econ-costs
  front: Cum calculezi costul total mediu?
  back: $CTM=\frac{CT}{Q}$ sau $CTM=CFM+CVM$
- id: econ-costs-card-05
  lessonId: econ-costs
  front: Care este formula costului marginal?
  back: $C_{mg}=\frac{\Delta CT}{\Delta Q}$
- id: econ-costs-card-06
  lessonId: econ-costs
  front: De ce scade costul fix mediu când producția crește?
  back: Pentru că același cost fix se împarte la mai multe produse.
- id: econ-costs-card-07
  lessonId: econ-costs
  front: Unde taie curba costului marginal curba costului total mediu?
  back: În punctul de minim al costului total mediu.
- id: econ-costs-card-08
  lessonId: econ-costs
  front: Ce sunt costurile explicite?
  back: Plățile făcute de firmă către alții pentru factorii de producție.
- id: econ-costs-card-09
  lessonId: econ-costs
  front: De ce nu există costuri fixe pe termen lung?
  back: Pentru că firma poate modifica toți factorii, inclusiv clădirile și utilajele.
