import { parseList } from "./grammar";

/** Whose data a part of the page holds. */
export type Section =
  | "main"
  | "holder"
  | "thirdParty"
  | "examiner"
  | "otherProduct"
  | "cr"
  | "invoice";

export const SECTION_HEADINGS: Record<Section, string[]> = {
  main: parseList(`
    arma, armas, arma de fogo, armas de fogo, armamento, produto, produtos, produtos controlados,
    armas e municoes, arma e municao, conclusao, resultado, parecer, finalidade, observacoes, documento,
    firearm, firearms, certificado de registro de arma, certificado de registro de arma de fogo`),
  holder: parseList(`
    proprietario, titular, portador, adquirente, comprador, requerente, avaliado, interessado, atirador,
    associado, pessoais, holder, owner, applicant`),
  thirdParty: parseList(`
    fornecedor, vendedor, loja, estabelecimento, emitente, clube, entidade, entidade de tiro, destino,
    origem, local de destino, local de origem, transportador, transportadora, fatura, duplicatas, supplier, dealer,
    seller, destination`),
  examiner: parseList(`
    avaliador, avaliadora, instrutor, instrutora, instrutor de armamento e tiro, iat, examinador,
    psicologo, psicologa, armeiro, responsavel tecnico, profissional, credenciamento, examiner, instructor`),
  otherProduct: parseList(
    "municao, municoes, insumos, acessorios, veiculo, volumes transportados, transportador volumes transportados, ammunition, accessories, vehicle",
  ),
  cr: parseList("certificado de registro, cr"),
  invoice: parseList("nota fiscal"),
};

/** May surround the noun of a heading: "Dados do avaliador responsável". */
export const HEADING_MODIFIERS = new Set(
  parseList(`
    dados, identificacao, informacoes, caracteristicas, descricao, relacao, qualificacao, responsavel,
    credenciado, credenciada, autorizado, autorizada, autorizadas, autorizados, transportada,
    transportadas, a, o, s, details, information`),
);
