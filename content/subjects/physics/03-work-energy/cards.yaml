- id: phys-work-card-01
  lessonId: phys-work
  front: Care este formula lucrului mecanic al unei forțe constante?
  back: $L=Fd\cos\alpha$, unde $\alpha$ este unghiul dintre forță și deplasare.
- id: phys-work-card-02
  lessonId: phys-work
  front: Cum se exprimă un joule în unități fundamentale?
  back: $\mathrm{kg\cdot m^2/s^2}$
- id: phys-work-card-03
  lessonId: phys-work
  front: Ce lucru efectuează greutatea când un corp este ridicat cu $h$?
  back: $L_G=-mgh$, oricare ar fi drumul.
- id: phys-work-card-04
  lessonId: phys-work
  front: Ce lucru efectuează forța elastică la alungirea cu $x$ a unui resort nedeformat?
  back: $L_e=-kx^2/2$
- id: phys-work-card-05
  lessonId: phys-work
  front: Ce este o forță conservativă?
  back: O forță al cărei lucru depinde numai de pozițiile inițială și finală, nu de drum.
- id: phys-work-card-06
  lessonId: phys-work
  front: Ce reprezintă aria de sub graficul forță–coordonată?
  back: Lucrul mecanic al forței.
- id: phys-work-card-07
  lessonId: phys-work
  front: Cum se definește puterea mecanică medie?
  back: $P_m=L/\Delta t$; se măsoară în wați.
- id: phys-work-card-08
  lessonId: phys-work
  front: Ce putere momentană dezvoltă o forță orientată în sensul vitezei?
  back: $P=Fv$
- id: phys-work-card-09
  lessonId: phys-work
  front: Care este formula randamentului planului înclinat?
  back: $\eta=\dfrac{\sin\alpha}{\sin\alpha+\mu\cos\alpha}$
- id: phys-energy-card-01
  lessonId: phys-energy
  front: Care este formula energiei cinetice?
  back: $E_c=mv^2/2$
- id: phys-energy-card-02
  lessonId: phys-energy
  front: Ce afirmă teorema variației energiei cinetice?
  back: Variația energiei cinetice este egală cu lucrul mecanic al rezultantei forțelor.
- id: phys-energy-card-03
  lessonId: phys-energy
  front: Care este formula energiei potențiale gravitaționale?
  back: $E_p=mgh$, cu înălțimea măsurată față de nivelul de referință.
- id: phys-energy-card-04
  lessonId: phys-energy
  front: Ce energie potențială are un resort deformat cu $x$?
  back: $E_p=kx^2/2$
- id: phys-energy-card-05
  lessonId: phys-energy
  front: Cum se leagă variația energiei potențiale de lucrul forțelor conservative?
  back: $\Delta E_p=-L_{\text{cons}}$
- id: phys-energy-card-06
  lessonId: phys-energy
  front: Când se conservă energia mecanică a unui sistem izolat?
  back: Când în el efectuează lucru numai forțe conservative.
- id: phys-energy-card-07
  lessonId: phys-energy
  front: Cu ce este egală variația energiei mecanice?
  back: Cu lucrul forțelor neconservative, precum frecarea și tracțiunea.
- id: phys-energy-card-08
  lessonId: phys-energy
  front: Ce viteză capătă un corp care alunecă din repaus, fără frecare, pe diferența de nivel $h$?
  back: $v=\sqrt{2gh}$
- id: phys-energy-card-09
  lessonId: phys-energy
  front: Energia mecanică este mărime de stare sau de proces?
  back: De stare. Lucrul mecanic este mărime de proces.
