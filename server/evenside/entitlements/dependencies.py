from typing import Annotated

from fastapi import Depends, Request

from evenside.entitlements.verifier import PurchaseVerifiers


async def get_purchase_verifiers(request: Request) -> PurchaseVerifiers:
    purchase_verifiers: PurchaseVerifiers = request.app.state.purchase_verifiers

    return purchase_verifiers


AppPurchaseVerifiers = Annotated[PurchaseVerifiers, Depends(get_purchase_verifiers)]
